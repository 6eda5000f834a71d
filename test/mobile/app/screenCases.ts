import { displayTitle } from "@/components/paper/displayTitle";

/** For each screen: its route `params`, and `text` that it shows once its data has loaded. */
export function buildScreenCases(sample) {
  const { collectionId, feedPaper, profile, question, researcher, savedPaper, share, topic } =
    sample;
  return {
    SignIn: { stage: "signedOut", text: "Email me a code" },
    Onboarding: { stage: "onboarding", text: "What is your role?" },
    Feed: { text: displayTitle(feedPaper.title) },
    Matrix: { text: topic.name },
    Library: { text: "Journal club" },
    Assistant: { params: { threadId: sample.threadId }, text: question },
    You: { text: profile.name },
    PaperDetail: { params: { pmid: savedPaper.pmid }, text: displayTitle(savedPaper.title) },
    FilteredFeed: { params: { week: sample.week }, text: displayTitle(feedPaper.title) },
    Search: { text: "Paste a reference" },
    Topics: { text: topic.name },
    TopicEditor: { params: { topicId: topic.id }, inputValue: topic.query },
    Interests: { text: "Spine" },
    Collection: { params: { collectionId }, text: displayTitle(savedPaper.title) },
    LibrarySearch: { text: "Find a saved paper" },
    NoteEditor: { params: { pmid: savedPaper.pmid }, text: displayTitle(savedPaper.title) },
    TopicMatches: {
      params: { topicId: topic.id },
      text: displayTitle(sample.topicMatches.items[0].title),
    },
    ShareCollection: { params: { collectionId }, text: share.token },
    SharedList: {
      stage: "signedOut",
      params: { token: share.token },
      text: displayTitle(savedPaper.title),
    },
    Export: { params: { collectionId }, text: "BibTeX" },
    AssistantHistory: { text: question },
    Briefing: { text: "Play this week’s top" },
    Publications: { text: displayTitle(profile.publications[0].title) },
    Snapshot: { text: "Share image" },
    Network: { text: researcher.name },
    Researcher: { params: { orcid: researcher.orcid }, text: "Ashgrove" },
    Conferences: { text: "Sample Knee Congress" },
    Digest: { text: topic.name },
    Settings: { text: sample.user.email },
    Passkeys: { text: "Passkeys aren't set up on this server" },
    Credits: { text: "National Library of Medicine" },
    DeleteAccount: { text: sample.user.email },
    Paywall: { text: "Unlimited" },
  };
}
