export function buildConference(overrides = {}) {
  return {
    id: "knee",
    name: "Knee Congress",
    organizer: "Orthopaedic Knee Society",
    subspecialtyIds: ["knee"],
    startDate: "2091-06-30",
    endDate: "2091-07-02",
    city: "Montréal",
    abstractDeadline: "2091-03-20",
    url: "https://example.org/",
    ...overrides,
  };
}
