import { groupSuggestions, shortlistSuggestions } from "@/features/topics/suggestionGroups";

const subspecialties = ["hip", "knee", "spine"].map((id) => ({ id, name: id }));
const suggestions = subspecialties.flatMap(({ id }) =>
  [1, 2, 3, 4].map((number) => ({ id: id + number, subspecialtyId: id })),
);
const groupsFor = (followed) => groupSuggestions(suggestions, subspecialties, followed);
const shortlistFor = (followed) =>
  shortlistSuggestions(groupsFor(followed))
    .map(({ id }) => id)
    .join(" ");

test("followed subspecialties come first", () => {
  expect(groupsFor(["spine"]).map((group) => group.subspecialty.id)).toEqual([
    "spine",
    "hip",
    "knee",
  ]);
});

test("the followed subspecialties share the shortlist, or else all do", () => {
  expect(shortlistFor(["knee", "spine"])).toBe("knee1 spine1 knee2 spine2 knee3 spine3");
  expect(shortlistFor([])).toBe("hip1 knee1 spine1 hip2 knee2 spine2");
});
