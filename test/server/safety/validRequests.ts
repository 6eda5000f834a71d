import { randomUUID } from "node:crypto";

import { routes } from "@lamella/contract";

import { buildCollectionChanges, buildSyncBody } from "../../support/edits";
import {
  createSoftwareAuthenticator,
  requestPasskeyOptions,
} from "../../support/softwareAuthenticator";
import { QUESTION } from "../assistant/assistantServer";
import { ANA, BEN } from "../profile/profileServer";

const WEEK = "2031-03-10";
const FIRST_PAGE = { offset: 0 };
const UNKNOWN_PMID = "39999999";

function buildTopicDraft() {
  return { name: randomUUID(), query: "stiffness", subspecialtyId: "hip" };
}

/**
 * For each route that takes input: functions of `(account, server)` that build input with which the
 * route succeeds. Together they must set every field, to the account's own ids where it has them.
 */
const INPUT_BUILDERS = {
  startSignIn: [
    () => ({ body: { method: "code", email: "newcomer@hospital.test" } }),
    () => ({ body: { method: "passkey" } }),
  ],
  verifySignIn: [
    ({ user, code }) => ({ body: { method: "code", email: user.email, code } }),
    async ({ authenticator }, server) => ({
      body: authenticator.createAssertion(await requestPasskeyOptions(server)),
    }),
  ],
  updateMe: [() => ({ body: { role: "surgeon", subspecialties: ["hip"], orcidId: ANA.orcid } })],
  readFeed: [
    ({ topicId }) => ({ query: { week: WEEK, subspecialty: "hip", topic: topicId } }),
    () => ({ query: { levels: "1,2", designs: "RCT", favoritesOnly: false, limit: 10 } }),
    () => ({ query: { journal: "900001", cursor: `${WEEK}_500_${WEEK}_2` } }),
  ],
  readPaper: [() => ({ params: { pmid: "1" } })],
  readPaperBatch: [() => ({ body: { pmids: ["1"] } })],
  createTopic: [() => ({ body: buildTopicDraft() })],
  updateTopic: [
    ({ topicId }) => ({
      params: { id: topicId },
      body: { ...buildTopicDraft(), status: "active" },
    }),
  ],
  deleteTopic: [({ topicId }) => ({ params: { id: topicId } })],
  listTopicMatches: [({ topicId }) => ({ params: { id: topicId }, query: FIRST_PAGE })],
  testQuery: [() => ({ body: { query: "stiffness" } })],
  readMatrix: [() => ({ query: { week: WEEK } })],
  searchPapers: [
    () => ({ query: { q: "tranexamic acid", ...FIRST_PAGE } }),
    () => ({ query: { q: UNKNOWN_PMID } }),
  ],
  syncRecords: [
    ({ share }) => ({
      body: buildSyncBody(buildCollectionChanges({ id: share.collectionId, name: "Renamed" })),
    }),
  ],
  createShare: [({ share }) => ({ body: { collectionId: share.collectionId, mode: "copy" } })],
  updateShare: [({ share }) => ({ params: { id: share.id }, body: { mode: "copy" } })],
  revokeShare: [({ share }) => ({ params: { id: share.id } })],
  readSharedList: [({ share }) => ({ params: { token: share.token }, query: FIRST_PAGE })],
  copySharedList: [({ share }) => ({ params: { token: share.token } })],
  exportPapers: [({ share }) => ({ body: { format: "csv", collectionId: share.collectionId } })],
  verifyPurchase: [({ receipt }) => ({ body: receipt })],
  listThreads: [() => ({ query: FIRST_PAGE })],
  createThread: [() => ({ body: { pmid: "1" } })],
  readThread: [({ threadId }) => ({ params: { id: threadId } })],
  deleteThread: [({ threadId }) => ({ params: { id: threadId } })],
  askQuestion: [
    ({ threadId }) => ({ params: { id: threadId }, body: { id: randomUUID(), text: QUESTION } }),
  ],
  readAudioClip: [() => ({ params: { pmid: "1" } })],
  followResearcher: [() => ({ params: { orcid: BEN.orcid }, body: { name: "Ben" } })],
  unfollowResearcher: [() => ({ params: { orcid: BEN.orcid } })],
  listNewWork: [() => ({ query: FIRST_PAGE })],
  searchResearchers: [() => ({ query: { q: "Ben Okafor" } })],
  syncResearcher: [() => ({ params: { orcid: BEN.orcid } })],
  listResearcherPapers: [() => ({ params: { orcid: BEN.orcid }, query: FIRST_PAGE })],
  listAuthorPapers: [() => ({ query: { name: "Ada Tester", ...FIRST_PAGE } })],
  readDigest: [() => ({ query: { timeZone: "America/Chicago" } })],
  registerPasskey: [
    async ({ user }) => {
      const { body: options } = await user.post("/passkeys/options");
      return { body: createSoftwareAuthenticator().createRegistration(options) };
    },
  ],
  deletePasskey: [({ passkeyId }) => ({ params: { id: passkeyId } })],
};

/** Requests that replace or delete records follow those that need them. The token is revoked last. */
function getPhase(route) {
  if (route === routes.deleteAccount) return 3;
  if (route === routes.signOut) return 2;
  return route.method === "DELETE" || route === routes.syncRecords ? 1 : 0;
}

/** At least one request for every route of the contract. */
export const VALID_REQUESTS = Object.entries(routes)
  .flatMap(([name, route]) =>
    (INPUT_BUILDERS[name] ?? [() => ({})]).map((buildInput) => ({ name, route, buildInput })),
  )
  .sort((first, second) => getPhase(first.route) - getPhase(second.route));
