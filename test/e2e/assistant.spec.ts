import {
  getButton,
  getCitation,
  getComposer,
  getSourceHeadings,
  MESSAGES_URL,
  openAssistant,
  QUESTION,
  readLatestThread,
  sendQuestion,
} from "./assistantPage";
import { expect, test } from "./support/fixtures";

async function expectPaperDetail(page, { pmid, title }) {
  await expect(page).toHaveURL(`/app/papers/${pmid}`);
  await expect(page.getByRole("heading", { name: title.slice(0, -1) })).toBeVisible();
}

test("acceptance 7: an answer's numbered citations open the correct Paper Detail", async ({
  page,
  backend,
}) => {
  const account = await openAssistant(page, backend);
  await sendQuestion(page);
  await expect(page.getByText("4 of 5 questions left today")).toBeVisible();

  const { sources } = (await readLatestThread(account)).messages[1];
  expect(sources.length).toBeGreaterThanOrEqual(2);
  for (const { number, paper } of sources) {
    expect(paper.title).toMatch(/tranexamic acid/i);
    await getCitation(page, number).click();
    await expectPaperDetail(page, paper);
    await getButton(page, "Back to Assistant").click();
  }
});

test("an offline restart restores the thread and the draft, with asking disabled", async ({
  page,
  backend,
}) => {
  const account = await openAssistant(page, backend);
  await sendQuestion(page);
  await expect(getSourceHeadings(page)).toBeVisible();
  await getComposer(page).fill("And topically?");

  await page.route("**", (route) =>
    route.request().resourceType() === "fetch" ? route.abort() : route.continue(),
  );
  await page.reload();
  await expect(page.getByText("Offline. Connect to ask a question.")).toBeVisible();
  await expect(getComposer(page)).toHaveValue("And topically?");
  await expect(getButton(page, "Send")).toBeDisabled();
  await getCitation(page, 1).click();
  await expectPaperDetail(page, (await readLatestThread(account)).messages[1].sources[0].paper);
});

test("a dropped stream keeps its text, and Retry resends the same message id", async ({
  page,
  backend,
}) => {
  const account = await openAssistant(page, backend);
  await page.route(
    MESSAGES_URL,
    async (route) => {
      const events = await (await route.fetch()).text();
      await route.fulfill({
        contentType: "text/event-stream",
        body: events.split("event: done")[0],
      });
    },
    { times: 1 },
  );
  await sendQuestion(page);
  await expect(page.getByRole("alert")).toContainText("The answer was interrupted.");
  await expect(getCitation(page, 1)).toBeVisible();
  await expect(getButton(page, "Retry")).toBeInViewport();

  const retryRequest = page.waitForRequest(MESSAGES_URL);
  await getButton(page, "Retry").click();
  const { messages } = await readLatestThread(account);
  expect((await retryRequest).postDataJSON().id).toBe(messages[0].id);
  await expect(getSourceHeadings(page)).toHaveCount(1);
  await expect(page.getByRole("alert")).toBeHidden();
  await expect(page.getByText("4 of 5 questions left today")).toBeVisible();
});

test("Ask about this paper starts a thread that cites the paper", async ({ page, backend }) => {
  const { call } = await openAssistant(page, backend);
  const { paper } = (await call("GET", "/feed")).items[0];
  await page.goto(`/app/papers/${paper.pmid}`);
  await getButton(page, "Ask about this paper").click();
  await expect(page.getByRole("button", { name: /^About this paper/i })).toContainText(
    paper.title.slice(0, -1),
  );
  await getButton(page, "What did this paper find?").click();
  await getCitation(page, 1).click();
  await expectPaperDetail(page, paper);
});

test("a thread reopened from History accepts a follow-up", async ({ page, backend }) => {
  await openAssistant(page, backend);
  await sendQuestion(page);
  await expect(getSourceHeadings(page)).toBeVisible();
  await getButton(page, "New thread").click();
  await expect(getSourceHeadings(page)).toBeHidden();

  await getButton(page, "History").click();
  await page.getByRole("button", { name: /^Does tranexamic acid.*(now|ago)$/ }).click();
  await sendQuestion(page, "What about transfusion?");
  await expect(getSourceHeadings(page)).toHaveCount(2);
  await expect(page.getByText("What about transfusion?")).toBeInViewport();
});

test("deleting the open thread asks first, then closes it", async ({ page, backend }) => {
  await openAssistant(page, backend);
  await sendQuestion(page);
  await expect(getSourceHeadings(page)).toBeVisible();
  await getButton(page, "History").click();
  await getButton(page, `Delete ${QUESTION}`).click();
  await expect(page.getByRole("heading", { name: "Delete this thread?" })).toBeVisible();
  await getButton(page, "Delete").click();

  await getButton(page, "Ask a question").click();
  await expect(page.getByRole("heading", { name: "Ask the literature" })).toBeVisible();
});

test("every example question gets a cited answer", async ({ page, backend }) => {
  await openAssistant(page, backend);
  const examples = page.getByRole("button", { name: /\?$/ });
  await expect(examples).toHaveCount(3);
  for (const example of await examples.all()) {
    await example.click();
    await expect(getCitation(page, 2)).toBeVisible();
    await getButton(page, "New thread").click();
  }
});

test("the composer grows only when its text wraps", async ({ page, backend }) => {
  await openAssistant(page, backend);
  const readHeight = async () => (await getComposer(page).boundingBox()).height;
  const emptyHeight = await readHeight();

  await getComposer(page).fill("Does");
  expect(await readHeight()).toBe(emptyHeight);
  await getComposer(page).fill(QUESTION);
  expect(await readHeight()).toBeGreaterThan(emptyHeight);
});

test("Enter sends the question", async ({ page, backend }) => {
  await openAssistant(page, backend);
  await getComposer(page).fill(QUESTION);
  await getComposer(page).press("Enter");
  await expect(getCitation(page, 1)).toBeVisible();
  await expect(getComposer(page)).toHaveValue("");
});
