// The classes are spelled out, because what a database takes for a letter depends on its locale.
const UNSPACED = String.raw`\u0e00-\u0e7f\u3005-\u3007\u3041-\u30fa\u30fc-\u30ff\u3400-\u9fff\U00020000-\U0003ffff`;
const SEPARATORS =
    String.raw`\u0001-\u002f\u003a-\u0060\u007b-\u00bf\u00d7\u00f7\u0589\u05be\u05f3\u05f4\u060c\u061b\u061f\u06d4` +
    String.raw`\u0964\u0965\u1361-\u1368\u2000-\u2bff\u3000-\u3004\u3008-\u3020\u30fb\ufe00-\ufe6f\U0001f000-\U0001faff`;

export default `
drop table cities;

-- The words of a text in search form. A script without spaces gives one per character, and a long word is cut up to
-- fit the index. The cost keeps the planner from working them out for every row.
create function words_in(search_text text) returns tsvector language sql immutable strict cost 10000
return array_to_tsvector(array(
    select found[1]
    from regexp_matches(replace(search_text, '''', ''), '[${UNSPACED}]|[^${SEPARATORS}${UNSPACED}]{1,24}', 'g') found
));

-- Asks for every word of a text: whole if it holds a digit, and otherwise as the start of a word.
create function words_query(search_text text) returns tsquery language sql immutable strict
return (
    select string_agg(quote_literal(word) || case when word ~ '[0-9]' then '' else ':*' end, ' & ')::tsquery
    from unnest(tsvector_to_array(words_in(search_text))) word
);

create index places_by_words on places using gin (words_in(search_text));
-- Sampling the expression would hold up the embedded database for seconds at every analysis.
alter index places_by_words alter column 1 set statistics 0;
`;
