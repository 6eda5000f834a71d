import { buildCollectionChanges, buildSyncBody } from "../support/edits";
import { headingOf, rowOf } from "./feedPage";
import { getButton } from "./libraryPage";
import { createAccount } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { openAppAs } from "./support/signIn";

const PLAY_TOP_PAPERS = "Play this week’s top 10";
const RENDER_TIMEOUT = { timeout: 30_000 };

/** expo-audio's element is not in the DOM, so the one that played last is recorded. */
test.beforeEach(({ page }) =>
  page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      window.lastAudio = this;
      return play.call(this);
    };
  }),
);

function expectAudio(page, expected) {
  const readAudio = () =>
    page.evaluate(() => {
      const { paused, currentTime, playbackRate } = window.lastAudio ?? {};
      return { isPlaying: !paused && currentTime > 0, playbackRate };
    });
  return expect.poll(readAudio, RENDER_TIMEOUT).toMatchObject(expected);
}

const countClips = (page) =>
  page.evaluate(async () => (await (await caches.open("briefing-clips")).keys()).length);

const expectCurrentPaper = (page, paper) =>
  expect(page.getByRole("heading", { level: 1, name: headingOf(paper) })).toBeVisible();

/** Opens the feed of an account whose first two papers are in the collection "Commute". */
async function openApp(page, backend) {
  const account = await createAccount(backend, { role: "surgeon", subspecialties: ["knee"] });
  const papers = (await account.call("GET", "/feed")).items.map(({ paper }) => paper);
  const pmids = papers.slice(0, 2).map(({ pmid }) => pmid);
  await account.call(
    "POST",
    "/sync",
    buildSyncBody(buildCollectionChanges({ name: "Commute", pmids })),
  );
  await openAppAs(page, account);
  return papers;
}

async function playCollection(page) {
  await page.getByRole("tab", { name: "Library" }).click();
  await getButton(page, "Reorder or edit Commute").click();
  await getButton(page, "Play audio briefing").click();
}

test("a briefing plays, changes speed, advances and pauses from another tab", async ({
  page,
  backend,
}) => {
  const papers = await openApp(page, backend);
  await getButton(page, PLAY_TOP_PAPERS).click();
  await expectCurrentPaper(page, papers[0]);
  await expectAudio(page, { isPlaying: true, playbackRate: 1 });

  await getButton(page, "Speed, 1×").click();
  await page.getByRole("radio", { name: "1.25×" }).click();
  await expectAudio(page, { playbackRate: 1.25 });

  await page.evaluate(() => (window.lastAudio.currentTime = window.lastAudio.duration - 0.5));
  await expectCurrentPaper(page, papers[1]);
  await expectAudio(page, { isPlaying: true, playbackRate: 1.25 });

  await getButton(page, "Back to Feed").click();
  await page.getByRole("tab", { name: "Library" }).click();
  const miniPlayer = page.getByRole("toolbar", { name: "Audio briefing" });
  await getButton(miniPlayer, "Pause").click();
  await expectAudio(page, { isPlaying: false });
});

test("a collection plays again after a restart with the API cut off", async ({ page, backend }) => {
  await openApp(page, backend);
  await playCollection(page);
  await expect.poll(() => countClips(page), RENDER_TIMEOUT).toBe(2);

  await page.route("**", (route) =>
    route.request().resourceType() === "fetch" ? route.abort() : route.continue(),
  );
  await page.goto("/");
  await playCollection(page);
  await expectAudio(page, { isPlaying: true });
  await getButton(page, "Skip forward").click();
  await expect(page.getByText("2 of 2", { exact: true })).toBeVisible();
  await expectAudio(page, { isPlaying: true });
});

test("the top papers ignore the feed's filters and exclude hidden papers", async ({
  page,
  backend,
}) => {
  const papers = await openApp(page, backend);
  await rowOf(page, papers[0]).getByRole("button", { name: /^Hide/ }).click();
  await getButton(page, "Level").click();
  await page.getByRole("checkbox", { name: /^Level IV\b/ }).click();
  await page.getByRole("button", { name: /^Show \d+ paper/ }).click();
  await expect(rowOf(page, papers[1])).toBeHidden();
  await getButton(page, PLAY_TOP_PAPERS).click();
  await expectCurrentPaper(page, papers[1]);
});

test("sign-out stops playback and removes the clips", async ({ page, backend }) => {
  await openApp(page, backend);
  await playCollection(page);
  await expectAudio(page, { isPlaying: true });

  await getButton(page, "Back to Library").click();
  await page.getByRole("tab", { name: "You" }).click();
  await getButton(page, "Settings").click();
  await getButton(page, "Sign out").click();
  await getButton(page.getByRole("dialog"), "Sign out").click();
  await expectAudio(page, { isPlaying: false });
  await expect.poll(() => countClips(page)).toBe(0);
});
