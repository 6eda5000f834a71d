import { buildDigestRows } from "@/features/digest/buildDigestRows";
import { i18n } from "@/i18n";

const buildItem = (pmid, refId) => ({ paper: { pmid }, reasons: [{ type: "topic", refId }] });

const DIGEST = {
  topItems: [buildItem("1", "other"), buildItem("2", "acl")],
  topics: [
    { id: "acl", name: "ACL graft", total: 2, topCount: 1, items: [buildItem("3", "acl")] },
    { id: "pcl", name: "PCL", total: 0, topCount: 0, items: [] },
    { id: "mcl", name: "MCL", total: 0, topCount: 0, items: [] },
  ],
  network: { total: 0, topCount: 0, items: [] },
  deadlines: [],
};

function listRows(type, hiddenPmids = []) {
  const t = i18n.getFixedT("en", "digest");
  const rows = buildDigestRows({ digest: DIGEST, t, hiddenPmids: new Set(hiddenPmids) });
  return rows.filter((row) => row.type === type);
}

test("a hide that has not synced renumbers the top papers", () => {
  expect(listRows("topPaper", ["1"])).toMatchObject([{ rank: 1, item: { paper: { pmid: "2" } } }]);
});

test("a topic refers to its own top papers by rank", () => {
  expect(listRows("reference")).toMatchObject([{ rank: 2, item: { paper: { pmid: "2" } } }]);
});

test("topics without new matches share one note", () => {
  expect(listRows("note")).toMatchObject([{ text: "No new matches for PCL, MCL." }]);
});
