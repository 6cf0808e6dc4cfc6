-- The words of a text in search form. A script without spaces gives one per character, and a long word is cut up to
-- fit the index. The cost keeps the planner from working them out for every row.
create or replace function words_in(search_text text) returns tsvector language sql immutable strict cost 10000
return array_to_tsvector(array(
    select found[1]
    from regexp_matches(replace(search_text, '''', ''), '[\u0e00-\u0e7f\u3005-\u3007\u3041-\u30fa\u30fc-\u30ff\u3400-\u9fff\U00020000-\U0003ffff]|[^\u0001-\u002f\u003a-\u0060\u007b-\u00bf\u00d7\u00f7\u0589\u05be\u05f3\u05f4\u060c\u061b\u061f\u06d4\u0964\u0965\u1361-\u1368\u2000-\u2bff\u3000-\u3004\u3008-\u3020\u30fb\ufe00-\ufe6f\U0001f000-\U0001faff\u0e00-\u0e7f\u3005-\u3007\u3041-\u30fa\u30fc-\u30ff\u3400-\u9fff\U00020000-\U0003ffff]{1,24}', 'g') found
));
