import { layOutGrid } from "@/features/matrix/gridLayout";

const sizes = { names: 100, narrowColumn: 60, wideColumn: 110, letter: 8, row: 48 };
const createLayout = (headings, viewportWidth) =>
  layOutGrid(headings, { width: sizes.names + viewportWidth, fontScale: 1, sizes });

test("columns that fit share the viewport", () => {
  expect(createLayout(["All", "ACL"], 240).getColumnWidth("ACL")).toBe(120);
});

test("a long heading widens only its own column", () => {
  const headings = ["All", "ACL", "DDH", "PJI", "Supracondylar"];
  const { getColumnWidth } = createLayout(headings, 200);
  expect(headings.map(getColumnWidth)).toEqual([60, 60, 60, 60, 104]);
});

test("on overflow the viewport edge clips a column", () => {
  const { getColumnWidth } = createLayout(["All", "ACL", "DDH", "PJI", "TKA"], 240);
  expect(240 / getColumnWidth("ACL")).toBeCloseTo(3.4);
});
