import { sql, type SQL } from "drizzle-orm";

const CARD_FIELDS = `
  'pmid', p.pmid::text, 'doi', p.doi, 'title', p.title, 'journalId', p.journal_id,
  'journal', (
    select json_build_object(
      'id', id, 'name', name, 'abbreviation', abbreviation, 'impactFactor', impact_factor)
    from journals where id = p.journal_id),
  'pubDate', p.pub_date, 'pubDatePrecision', p.pub_date_precision,
  'meshTerms', jsonb_path_query_array(p.mesh_headings, '$[*].name'),
  'design', p.design, 'studyType', p.study_type, 'evidenceLevel', p.evidence_level,
  'levelSource', p.level_source, 'sampleSize', p.sample_size, 'summary', p.summary,
  'subspecialtyIds', p.subspecialty_ids, 'embeddingId', 'pubmed:' || p.pmid,
  'retracted', p.retracted, 'preprint', p.preprint, 'expressionOfConcern', p.expression_of_concern,
  'removed', p.removed`;

/** The contract's `Paper`, from a row of `papers` named `p`. */
export const paperJson: SQL = sql.raw(`json_build_object(${CARD_FIELDS},
  'authors', array(
    select json_build_object('name', author -> 'name', 'orcid', author -> 'orcid')
    from jsonb_array_elements(p.authors) author))`);

/** The contract's `PaperDetail`, from a row of `papers` named `p`. */
export const paperDetailJson: SQL = sql.raw(`json_build_object(${CARD_FIELDS},
  'authors', p.authors, 'abstractSections', p.sections, 'copyright', p.copyright,
  'issueYear', p.issue_year, 'volume', p.volume, 'issue', p.issue, 'pages', p.pages,
  'pmcId', p.pmc_id, 'designSource', p.design_source, 'designBasis', p.design_basis,
  'levelBasis', p.level_basis)`);
