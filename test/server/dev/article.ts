function dateXml(date) {
  const [year, month, day] = date.split("-");
  return `<Year>${year}</Year><Month>${month}</Month><Day>${day}</Day>`;
}

/** A heading is written as MEDLINE prints it: `*` marks a major one, `/` a subheading. */
function headingXml(heading) {
  const [name, qualifier] = heading.replace("*", "").split("/");
  return `<MeshHeading>
    <DescriptorName MajorTopicYN="${heading.includes("*") ? "Y" : "N"}">${name}</DescriptorName>
    ${qualifier ? `<QualifierName>${qualifier}</QualifierName>` : ""}
  </MeshHeading>`;
}

export function article(pmid, title, details = {}) {
  const { abstract = "", mesh = [], type = "Journal Article", author = "" } = details;
  const { journal = "Bone Notes", created = "2026-03-02" } = details;
  const { published = created, indexed = created } = details;
  return `<PubmedArticle><MedlineCitation Status="MEDLINE"><PMID>${pmid}</PMID>
    <Article>
      <Journal>
        <JournalIssue><PubDate>${dateXml(published)}</PubDate></JournalIssue>
        <Title>${journal}</Title>
      </Journal>
      <ArticleTitle>${title}</ArticleTitle>
      ${abstract && `<Abstract><AbstractText>${abstract}</AbstractText></Abstract>`}
      <AuthorList>${author}</AuthorList>
      <PublicationTypeList><PublicationType>${type}</PublicationType></PublicationTypeList>
    </Article>
    <MedlineJournalInfo><NlmUniqueID>77${pmid}</NlmUniqueID></MedlineJournalInfo>
    <MeshHeadingList>${mesh.map(headingXml).join("")}</MeshHeadingList>
  </MedlineCitation><PubmedData>
    <History>
      <PubMedPubDate PubStatus="entrez">${dateXml(created)}</PubMedPubDate>
      <PubMedPubDate PubStatus="medline">${dateXml(indexed)}</PubMedPubDate>
    </History>
    <ArticleIdList><ArticleId IdType="doi">10.5555/notes.${pmid}</ArticleId></ArticleIdList>
  </PubmedData></PubmedArticle>`;
}
