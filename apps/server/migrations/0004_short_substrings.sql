-- Every substring of 1 and of 2 characters.
CREATE FUNCTION list_short_substrings(source text) RETURNS text[] LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN ARRAY(
  SELECT substr(source, start_index, character_count)
  FROM generate_series(1, length(source)) AS start_index, generate_series(1, 2) AS character_count
);
