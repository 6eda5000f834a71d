import {
  buildAddChanges,
  buildMoveChanges,
  buildNoteChanges,
  buildRemoveChanges,
  buildUndoChanges,
  buildUnsaveChanges,
  mergeNotes,
} from "@/features/library/libraryChanges";
import { listCollections, listSavedPmids } from "@/features/library/libraryRecords";

const JANUARY = "2031-01-01T00:00:00.000Z";
const FEBRUARY = "2031-02-01T00:00:00.000Z";
const NOW = "2031-03-01T00:00:00.000Z";

let records;

beforeEach(() => {
  records = {
    saved: new Map([
      ["1", { savedAt: JANUARY }],
      ["11", { savedAt: FEBRUARY }],
    ]),
    note: new Map([["1", { text: "Small sample" }]]),
    collection: new Map([
      ["hip", { name: "Hip", createdAt: FEBRUARY }],
      ["knee", { name: "Knee", createdAt: JANUARY }],
    ]),
    collectionOrder: new Map(),
    membership: new Map([
      ["knee:1", { addedAt: JANUARY }],
      ["knee:11", { addedAt: FEBRUARY }],
    ]),
  };
});

const createContext = (pmid) => ({
  source: { getRecords: (kind) => records[kind] },
  pmid,
  now: NOW,
});
const getMembers = (id) => listCollections(records).find((item) => item.id === id).pmids;
const getCollectionIds = () => listCollections(records).map(({ id }) => id);
const copyRecords = () => Object.values(records).map((entries) => Object.fromEntries(entries));

function applyChanges(changes) {
  for (const { kind, key, value } of changes) {
    if (value === null) records[kind].delete(key);
    else records[kind].set(key, value);
  }
}

describe("reading", () => {
  test("saved papers are listed newest first", () => {
    expect(listSavedPmids(records.saved)).toEqual(["11", "1"]);
  });

  test("collections missing from the order go last, by creation time", () => {
    records.collection.set("spine", { name: "Spine", createdAt: NOW });
    records.collectionOrder.set("all", { ids: ["spine"] });
    expect(getCollectionIds()).toEqual(["spine", "knee", "hip"]);
  });

  test("deleted and duplicate ids in the order are ignored", () => {
    records.collectionOrder.set("all", { ids: ["deleted", "hip", "hip", "knee"] });
    expect(getCollectionIds()).toEqual(["hip", "knee"]);
  });

  test("a membership of an unsaved paper is ignored", () => {
    records.saved.delete("1");
    expect(getMembers("knee")).toEqual(["11"]);
  });

  test("a membership of a deleted collection is ignored", () => {
    records.collection.delete("knee");
    expect(listCollections(records)).toMatchObject([{ id: "hip", pmids: [] }]);
  });
});

describe("writing", () => {
  test("adding an unsaved paper to a collection saves it", () => {
    applyChanges(buildAddChanges(createContext("2"), "hip"));
    expect(records.saved.get("2")).toEqual({ savedAt: NOW });
  });

  test.each([
    ["note", (context) => buildNoteChanges(context, "New")],
    ["membership", (context) => buildAddChanges(context, "hip")],
  ])("a %s write rewrites the saved record with its original time", (_kind, buildChanges) => {
    expect(buildChanges(createContext("1"))).toContainEqual({
      kind: "saved",
      key: "1",
      value: { savedAt: JANUARY },
    });
  });

  test("a move transfers the membership", () => {
    applyChanges(buildMoveChanges(createContext("1"), "knee", "hip"));
    expect([getMembers("knee"), getMembers("hip")]).toEqual([["11"], ["1"]]);
  });

  test("a move never writes the note", () => {
    const changes = buildMoveChanges(createContext("1"), "knee", "hip");
    expect(changes.map(({ kind }) => kind)).not.toContain("note");
  });

  test("a paper removed from a collection stays saved", () => {
    applyChanges(buildRemoveChanges(createContext("1"), "knee"));
    expect(records.saved.has("1")).toBe(true);
  });

  test("blank text deletes the note", () => {
    applyChanges(buildNoteChanges(createContext("1"), " \n"));
    expect(records.note.has("1")).toBe(false);
  });

  test("unsaving deletes only that paper's memberships", () => {
    applyChanges(buildUnsaveChanges(createContext("1")));
    expect([...records.membership.keys()]).toEqual(["knee:11"]);
  });

  test("unsaving deletes the note even if the device has none", () => {
    expect(buildUnsaveChanges(createContext("11"))).toContainEqual({
      kind: "note",
      key: "11",
      value: null,
    });
  });
});

describe("undo", () => {
  test.each([
    ["an unsave", buildUnsaveChanges],
    ["a removal", (context) => buildRemoveChanges(context, "knee")],
    ["a move", (context) => buildMoveChanges(context, "knee", "spine")],
    [
      "a move into a collection that had the paper",
      (context) => buildMoveChanges(context, "knee", "hip"),
    ],
  ])("restores every record after %s", (_edit, buildChanges) => {
    records.membership.set("hip:1", { addedAt: FEBRUARY });
    const expectedRecords = copyRecords();
    const context = createContext("1");
    const changes = buildChanges(context);
    const undoChanges = buildUndoChanges(context, changes);

    applyChanges([...changes, ...undoChanges]);

    expect(copyRecords()).toEqual(expectedRecords);
  });
});

describe("mergeNotes", () => {
  test("separates the notes with a blank line", () => {
    expect(mergeNotes("First", "Second")).toBe("First\n\nSecond");
  });

  test("returns null instead of truncating", () => {
    expect(mergeNotes("a".repeat(1000), "b".repeat(999))).toBeNull();
  });
});
