import { createAccount } from "./support/accounts";
import { expect } from "./support/fixtures";
import { openAppAs } from "./support/signIn";

export const QUESTION = "Does tranexamic acid reduce blood loss in hip arthroplasty?";
export const MESSAGES_URL = "**/assistant/threads/*/messages";

export const getComposer = (page) => page.getByRole("textbox", { name: "Your question" });
export const getButton = (page, name) => page.getByRole("button", { name, exact: true });
export const getSourceHeadings = (page) => page.getByRole("heading", { name: "Sources" });
export const getCitation = (page, number) =>
  page.getByRole("button", { name: `Citation ${number}:` }).first();

export async function openAssistant(page, backend) {
  const account = await createAccount(backend, { role: "surgeon", subspecialties: ["knee"] });
  await openAppAs(page, account, "/app/assistant");
  await expect(page.getByText("5 of 5 questions left today")).toBeVisible();
  return account;
}

export async function sendQuestion(page, text = QUESTION) {
  await getComposer(page).fill(text);
  await getButton(page, "Send").click();
}

export async function readLatestThread({ call }) {
  const { items } = await call("GET", "/assistant/threads");
  return call("GET", `/assistant/threads/${items[0].id}`);
}
