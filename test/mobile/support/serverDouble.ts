export const someUser = {
  id: "user-1",
  email: "ada@hospital.example",
  role: "surgeon",
  subspecialties: ["knee"],
  orcidId: null,
  plan: "free",
  planExpiresAt: null,
  onboarded: true,
  createdAt: "2026-03-02T08:00:00.000Z",
};

export function reply(status: number, body?: unknown) {
  return {
    status,
    ok: status < 300,
    json: async () => JSON.parse(typeof body === "string" ? body : JSON.stringify(body)),
  };
}

/** Answers the app's calls in place of the network. */
export function answerWith(answer: (url: string, init: RequestInit) => unknown) {
  const fetch = jest.fn(async (url, init) => answer(url, init));
  globalThis.fetch = fetch;
  return fetch;
}
