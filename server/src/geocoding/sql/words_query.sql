-- Asks for every word of a text: whole if it holds a digit, and otherwise as the start of a word.
create function words_query(search_text text) returns tsquery language sql immutable strict
return (
    select string_agg(quote_literal(word) || case when word ~ '[0-9]' then '' else ':*' end, ' & ')::tsquery
    from unnest(tsvector_to_array(words_in(search_text))) word
);
