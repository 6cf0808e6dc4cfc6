-- Every two neighbouring characters of a text. The planner uses `places_by_letter_pairs` only while this is, word for
-- word, the expression of that index.
create function letter_pairs(search_text text) returns tsvector language sql immutable
return array_to_tsvector(array_remove(string_to_array(
    regexp_replace(search_text, '..', '\& ', 'g') || ' ' || regexp_replace(substr(search_text, 2), '..', '\& ', 'g'), ' '
), ''));
