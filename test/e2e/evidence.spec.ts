import { articleXml } from "../support/articles";
import { expect, test } from "./support/fixtures";
import { signInQuickly } from "./support/signIn";

const TRIAL = {
  PURPOSE: "To compare early and delayed cycling after total knee arthroplasty.",
  METHODS:
    "In this randomized controlled trial, 120 patients were assigned to cycle early or late.",
  RESULTS: "Flexion at 6 weeks was 112 degrees with early cycling and 104 without (P = .01).",
  CONCLUSIONS: "Early cycling restored knee flexion sooner.",
};

const shown = (page, words) => page.getByText(words).filter({ visible: true }).first();
const levelBadge = (page) => page.getByRole("img", { name: /^Level/ });

/** Publishes a paper today, and waits until the server has taken it in. */
async function publish(page, backend, { copyright, ...article }) {
  const { call } = await signInQuickly(page, backend);
  const created = new Date().toISOString().slice(0, 10);
  const notice = copyright ? `<CopyrightInformation>${copyright}</CopyrightInformation>` : "";
  const xml = articleXml({ created, abstract: TRIAL, ...article });
  await backend.pubmed.addArticles([xml.replace("</Abstract>", `${notice}$&`)]);
  await call("POST", "/topics", { name: "Followed paper", query: `${article.pmid}[pmid]` });
  await expect(() => call("GET", `/papers/${article.pmid}`)).toPass();
}

async function open(page, backend, article) {
  await publish(page, backend, article);
  await page.goto(`/app/papers/${article.pmid}`);
  await expect(page.getByRole("heading", { name: "Details" })).toBeVisible();
}

test("a stated level wins, and shows the authors' line", async ({ page, backend }) => {
  const abstract = { ...TRIAL, "LEVEL OF EVIDENCE": "Therapeutic Level II." };
  await open(page, backend, { pmid: 701, abstract });
  await expect(levelBadge(page)).toHaveText("Level II");
  await expect(shown(page, /Stated by the authors: “.*Therapeutic Level II/)).toBeVisible();
});

test("a design from PubMed's indexing names the tag", async ({ page, backend }) => {
  const types = ["Journal Article", "Randomized Controlled Trial"];
  await open(page, backend, { pmid: 702, types, mesh: ["Humans"] });
  await expect(shown(page, "From PubMed indexing: “Randomized Controlled Trial”")).toBeVisible();
});

test("an estimated level is marked, and shows the deciding words", async ({ page, backend }) => {
  await open(page, backend, { pmid: 703 });
  await expect(levelBadge(page)).toHaveAccessibleName("Level 1, estimated");
  await expect(shown(page, /Estimated from the abstract: “.*randomized/)).toBeVisible();
  await expect(shown(page, "n = 120")).toBeVisible();
});

test("laboratory work has a design and no level", async ({ page, backend }) => {
  await open(page, backend, {
    pmid: 705,
    title: "Two anchors or three for patellar tendon repair: a cadaveric study.",
    abstract: {
      METHODS: "Twelve fresh-frozen cadaveric knees were repaired and loaded to failure.",
      RESULTS: "Repairs with three anchors failed at 610 N, and those with two at 480 N.",
    },
  });
  await expect(shown(page, "Cadaver study")).toBeVisible();
  await expect(shown(page, "Laboratory work has no level of evidence.")).toBeVisible();
  await expect(levelBadge(page)).toBeHidden();
  await expect(shown(page, "Unclassified")).toBeHidden();
});

test("a paper whose design nothing settles is Unclassified", async ({ page, backend }) => {
  await open(page, backend, { pmid: 706, title: "The stiff knee arthroplasty.", abstract: {} });
  await expect(shown(page, "Unclassified")).toBeVisible();
  await expect(shown(page, "Neither PubMed's indexing nor the abstract settles")).toBeVisible();
  await expect(shown(page, "No abstract available.")).toBeVisible();
  await expect(levelBadge(page)).toBeHidden();
});

for (const [notice, article] of [
  ["This paper has been retracted", { pmid: 707, links: ["RetractionIn"] }],
  ["This is a preprint", { pmid: 709, types: ["Preprint"] }],
  ["an expression of concern", { pmid: 710, links: ["ExpressionOfConcernIn"] }],
]) {
  test(`a flagged paper opens with "${notice}"`, async ({ page, backend }) => {
    await open(page, backend, article);
    await expect(shown(page, notice)).toBeInViewport();
  });
}

test("a record that PubMed removed still opens, and says so", async ({ page, backend }) => {
  await publish(page, backend, { pmid: 711 });
  await backend.services.pool.query("update papers set removed = true where pmid = 711");
  await page.goto("/app/papers/711");
  await expect(shown(page, "PubMed has removed this record")).toBeInViewport();
  await expect(shown(page, TRIAL.METHODS)).toBeVisible();
});

test("an abstract carries its copyright line and NLM's credit", async ({ page, backend }) => {
  const copyright = "© 2031 The Test Society. All rights reserved.";
  await open(page, backend, { pmid: 713, copyright });
  await expect(shown(page, copyright)).toBeVisible();
  await expect(shown(page, "Courtesy of the U.S. National Library of Medicine")).toBeVisible();
  await shown(page, "NCBI disclaimer and copyright").scrollIntoViewIfNeeded();
  await expect(shown(page, "NCBI disclaimer and copyright")).toBeInViewport();
});

for (const [pmid, title, heading] of [
  [714, "Cycling after knee arthroplasty.", "Cycling after knee arthroplasty"],
  [715, "Knee arthroplasty in the U.S.", "Knee arthroplasty in the U.S."],
]) {
  test(`the title "${title}" reads "${heading}"`, async ({ page, backend }) => {
    await open(page, backend, { pmid, title });
    await expect(page.getByRole("heading", { level: 1, name: heading, exact: true })).toBeVisible();
  });
}
