// Stored addresses follow `searchForm`, which reads "ー" after a digit as a hyphen.
export default `
update places set
    search_text = regexp_replace(search_text, '(?<=[0-9])ー', '-', 'g'),
    postal_code = coalesce(
        replace(substring(split_part(search_text, chr(10), 2) from '(?<![0-9])[0-9]{3}ー[0-9]{4}(?![0-9])'), 'ー', ''),
        postal_code
    )
where search_text ~ '[0-9]ー';
`;
