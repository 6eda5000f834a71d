/** The fields that the tagger reads. A heading that starts with `*` is a major one. */
export function record(title, { abstract = {}, journal = {}, mesh = [], keywords = [] } = {}) {
  return {
    title,
    sections: Object.entries(abstract).map(([label, text]) => ({ label, category: null, text })),
    journal: { nlmId: null, title: "Notes", abbreviation: "Notes", issns: [], ...journal },
    meshHeadings: mesh.map((name) => ({ name: name.replace("*", ""), major: name[0] === "*" })),
    keywords,
  };
}
