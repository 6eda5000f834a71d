/** Each `id` is a key under `credits` in the settings namespace. */
export const CREDIT_SECTIONS = [
  {
    id: "pubmed",
    links: [
      { id: "ncbiDisclaimer", url: "https://www.ncbi.nlm.nih.gov/About/disclaimer.html" },
      {
        id: "meshTerms",
        url: "https://www.nlm.nih.gov/databases/download/terms_and_conditions_mesh.html",
      },
    ],
  },
  { id: "orcid", links: [{ id: "orcid", url: "https://orcid.org" }] },
  {
    id: "design",
    links: [
      { id: "fontLicense", url: "https://openfontlicense.org" },
      { id: "iconLicense", url: "https://github.com/ionic-team/ionicons/blob/main/LICENSE" },
    ],
  },
] as const;
