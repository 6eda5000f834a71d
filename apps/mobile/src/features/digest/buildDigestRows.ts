import type { Conference, Digest, DigestSection, FeedItem, Reason } from "@lamella/contract";
import { CommonActions, type NavigationAction } from "@react-navigation/native";
import type { TFunction } from "i18next";

const MIN_SECTION_ROWS = 3;

export type DigestRow = { key: string } & (
  | { type: "heading"; title: string; detail: string; label?: string }
  | { type: "topPaper" | "reference"; item: FeedItem; rank: number }
  | { type: "paper"; item: FeedItem }
  | { type: "conference"; conference: Conference }
  | { type: "link"; label: string; action: NavigationAction }
  | { type: "note"; text: string }
);

interface RowContext {
  digest: Digest;
  t: TFunction<"digest">;
  hiddenPmids: ReadonlySet<string>;
}

function omitHidden(items: FeedItem[], { hiddenPmids }: RowContext): FeedItem[] {
  return items.filter(({ paper }) => !hiddenPmids.has(paper.pmid));
}

function formatCounts(
  kind: "topic" | "network",
  section: DigestSection,
  { t }: RowContext,
): string {
  const total = t(`${kind}.count`, { count: section.total });
  return section.topCount > 0 ? `${total} · ${t("inTop", { count: section.topCount })}` : total;
}

/** A section with few papers of its own is filled with references to its top papers. */
function buildPaperRows(
  sectionKey: string,
  items: FeedItem[],
  isSectionReason: (reason: Reason) => boolean,
  context: RowContext,
): DigestRow[] {
  const getKey = ({ paper }: FeedItem): string => `${sectionKey}/${paper.pmid}`;
  const paperRows = omitHidden(items, context).map((item): DigestRow => ({
    type: "paper",
    key: getKey(item),
    item,
  }));
  const referenceRows = omitHidden(context.digest.topItems, context)
    .map((item, index) => ({
      type: "reference" as const,
      key: getKey(item),
      item,
      rank: index + 1,
    }))
    .filter(({ item }) => item.reasons.some(isSectionReason))
    .slice(0, Math.max(MIN_SECTION_ROWS - paperRows.length, 0));
  return [...referenceRows, ...paperRows];
}

function buildTopRows(topItems: FeedItem[], context: RowContext): DigestRow[] {
  const { t } = context;
  const paperRows = omitHidden(topItems, context).map((item, index): DigestRow => ({
    type: "topPaper",
    key: item.paper.pmid,
    item,
    rank: index + 1,
  }));
  if (paperRows.length === 0) return [];
  return [
    { type: "heading", key: "top", title: t("top.title"), detail: t("top.detail") },
    ...paperRows,
  ];
}

function buildTopicRows(topic: Digest["topics"][number], context: RowContext): DigestRow[] {
  if (topic.total === 0) return [];
  const { t } = context;
  const { id, name } = topic;
  const detail = formatCounts("topic", topic, context);
  const action = CommonActions.navigate("TopicMatches", { topicId: id });
  return [
    { type: "heading", key: id, label: t("topic.label"), title: name, detail },
    ...buildPaperRows(id, topic.items, ({ refId }) => refId === id, context),
    { type: "link", key: `${id}/link`, label: t("topic.link", { name }), action },
  ];
}

function buildEmptyTopicRows(topics: Digest["topics"], { t }: RowContext): DigestRow[] {
  const names = topics.filter(({ total }) => total === 0).map(({ name }) => name);
  if (names.length === 0) return [];
  return [{ type: "note", key: "emptyTopics", text: t("topic.none", { names: names.join(", ") }) }];
}

function buildNetworkRows(network: DigestSection, context: RowContext): DigestRow[] {
  if (network.total === 0) return [];
  const { t } = context;
  const detail = formatCounts("network", network, context);
  const action = CommonActions.navigate("Network");
  return [
    { type: "heading", key: "network", title: t("network.title"), detail },
    ...buildPaperRows("network", network.items, ({ type }) => type === "network", context),
    { type: "link", key: "network/link", label: t("network.link"), action },
  ];
}

function buildDeadlineRows(deadlines: Conference[], { t }: RowContext): DigestRow[] {
  if (deadlines.length === 0) return [];
  const detail = t("deadlines.detail", { count: deadlines.length });
  const action = CommonActions.navigate("Conferences");
  return [
    { type: "heading", key: "deadlines", title: t("deadlines.title"), detail },
    ...deadlines.map((conference): DigestRow => ({
      type: "conference",
      key: `conference/${conference.id}`,
      conference,
    })),
    { type: "link", key: "deadlines/link", label: t("deadlines.link"), action },
  ];
}

/** Flattens `digest` into list rows. `hiddenPmids` includes hides that have not synced yet. */
export function buildDigestRows(context: RowContext): DigestRow[] {
  const { digest } = context;
  return [
    ...buildTopRows(digest.topItems, context),
    ...digest.topics.flatMap((topic) => buildTopicRows(topic, context)),
    ...buildEmptyTopicRows(digest.topics, context),
    ...buildNetworkRows(digest.network, context),
    ...buildDeadlineRows(digest.deadlines, context),
  ];
}
