import { createAccount } from "./support/accounts";
import { openAppAs } from "./support/signIn";

export const ACL_QUERY = "anterior cruciate ligament[MeSH] AND graft";

export const button = (page, name) => page.getByRole("button", { name, exact: true });
export const nameField = (page) => page.getByRole("textbox", { name: "Name" });
export const queryField = (page) => page.getByRole("textbox", { name: "PubMed query" });
export const row = (page, name) => page.getByRole("listitem").filter({ hasText: name });

export async function openTopics(page, backend, words = []) {
  const account = await createAccount(backend, { subspecialties: ["knee"] });
  for (const word of words) await account.call("POST", "/topics", { name: word, query: word });
  await openAppAs(page, account, "/app/topics");
  return account;
}

export async function chooseAction(page, topicName, action) {
  await button(page, `Actions for ${topicName}`).click();
  await button(page, action).click();
}
