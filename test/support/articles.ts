const escape = (text) => text.replaceAll("&", "&amp;").replaceAll("<", "&lt;");
const each = (values, write) => values.map(write).join("");

function dateXml(date) {
  const [year, month, day] = date.split("-");
  return `<Year>${year}</Year><Month>${month}</Month><Day>${day}</Day>`;
}

function authorXml({ foreName, lastName, orcid }) {
  const id = orcid ? `<Identifier Source="ORCID">${orcid}</Identifier>` : "";
  return `<Author><LastName>${lastName}</LastName><ForeName>${foreName}</ForeName><Initials>${foreName[0]}</Initials>${id}</Author>`;
}

/** A `<PubmedArticle>`. By default a knee paper, created in the test clock's week. */
export function articleXml({
  pmid,
  title = `Stiffness after total knee arthroplasty, report ${pmid}`,
  abstract = {},
  created = "2031-03-11",
  published = created,
  indexed = created,
  revised = indexed,
  journal = { id: "900001", name: "Test Journal", issn: "0000-0019" },
  authors = [{ foreName: "Ada", lastName: "Tester" }],
  types = ["Journal Article"],
  mesh = [],
  links = [],
  doi = `10.5555/test.${pmid}`,
}) {
  const sections = each(
    Object.entries(abstract),
    ([label, text]) => `<AbstractText Label="${label}">${escape(text)}</AbstractText>`,
  );
  return `<PubmedArticle>
    <MedlineCitation Status="${mesh.length > 0 ? "MEDLINE" : "Publisher"}">
      <PMID>${pmid}</PMID>
      <DateRevised>${dateXml(revised)}</DateRevised>
      <Article>
        <Journal>
          ${journal.issn ? `<ISSN>${journal.issn}</ISSN>` : ""}
          <JournalIssue><PubDate>${dateXml(published)}</PubDate></JournalIssue>
          <Title>${journal.name}</Title>
        </Journal>
        <ArticleTitle>${escape(title)}</ArticleTitle>
        ${sections && `<Abstract>${sections}</Abstract>`}
        <AuthorList>${each(authors, authorXml)}</AuthorList>
        <PublicationTypeList>${each(types, (type) => `<PublicationType>${type}</PublicationType>`)}</PublicationTypeList>
      </Article>
      <MedlineJournalInfo><MedlineTA>${journal.name}</MedlineTA><NlmUniqueID>${journal.id}</NlmUniqueID></MedlineJournalInfo>
      <CommentsCorrectionsList>${each(links, (type) => `<CommentsCorrections RefType="${type}"/>`)}</CommentsCorrectionsList>
      <MeshHeadingList>${each(mesh, (name) => `<MeshHeading><DescriptorName>${name}</DescriptorName></MeshHeading>`)}</MeshHeadingList>
    </MedlineCitation>
    <PubmedData>
      <History>
        <PubMedPubDate PubStatus="entrez">${dateXml(created)}</PubMedPubDate>
        <PubMedPubDate PubStatus="medline">${dateXml(indexed)}</PubMedPubDate>
      </History>
      <ArticleIdList><ArticleId IdType="doi">${escape(doi)}</ArticleId></ArticleIdList>
    </PubmedData>
  </PubmedArticle>`;
}

export const pmidsOf = (reply) => reply.body.items.map((item) => Number(item.paper.pmid));
