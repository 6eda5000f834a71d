-- Ignores case, accents, hyphens and the periods after initials.
CREATE FUNCTION author_name_key(name text) RETURNS text LANGUAGE sql STABLE PARALLEL SAFE AS $$
  SELECT lower(replace(searchable(name), '.', ''))
$$;--> statement-breakpoint
INSERT INTO author_papers (name_key, pmid, week_start)
SELECT DISTINCT author_name_key(author ->> 'name'), pmid, week_start
FROM papers, jsonb_array_elements(authors) author
WHERE author ->> 'lastName' IS NOT NULL;
