/**
 * How each subject's query keys begin, as in `[...queryKeys.paper, pmid]`. Every query is stored on
 * the device, so raise a subject's number when the shape of its data changes.
 */
export const queryKeys = {
  me: ["me", 1],
  subspecialties: ["subspecialties", 1],
  topics: ["topics", 1],
  feed: ["feed", 1],
  matrix: ["matrix", 1],
  journals: ["journals", 1],
  search: ["search", 1],
  topicSuggestions: ["topicSuggestions", 1],
  topicMatches: ["topicMatches", 1],
  shares: ["shares", 1],
  products: ["products", 1],
  threads: ["threads", 1],
  thread: ["thread", 1],
  assistantQuota: ["assistantQuota", 1],
  assistantState: ["assistantState", 1],
  profile: ["profile", 1],
  network: ["network", 1],
  researcher: ["researcher", 1],
  conferences: ["conferences", 1],
  digest: ["digest", 1],
  passkeys: ["passkeys", 1],
  paper: ["paper", 1],
} as const;
