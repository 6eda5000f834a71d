import { userSchema } from "@lamella/contract";
import { expect, test } from "vitest";

import { startTestServer } from "../../support/testServer";

test("choosing subspecialties, even none, completes onboarding", async () => {
  const user = await (await startTestServer()).signIn();
  expect((await user.patch("/me", { role: "student" })).body.onboarded).toBe(false);
  const { body } = await user.patch("/me", { subspecialties: [] });
  expect(userSchema.strict().parse(body)).toMatchObject({ role: "student", onboarded: true });
});

test("a profile is cleaned as people type it, and can't set its own plan", async () => {
  const researchers = [{ orcid: "0000-0002-1642-628X" }];
  const user = await (await startTestServer({ researchers })).signIn();
  const { body } = await user.patch("/me", {
    role: " Surgeon",
    subspecialties: [" Knee", "knee", "hip"],
    orcidId: " https://orcid.org/0000-0002-1642-628x/ ",
    plan: "premium",
  });
  expect(body).toMatchObject({
    role: "surgeon",
    subspecialties: ["knee", "hip"],
    orcidId: "0000-0002-1642-628X",
    plan: "free",
  });
});

test("a refusal names the field and changes nothing", async () => {
  const user = await (await startTestServer()).signIn({ role: "surgeon" });
  for (const fault of [{ subspecialties: ["elbows"] }, { orcidId: "0000-0002-1825-0098" }]) {
    const reply = await user.patch("/me", { role: "student", ...fault });
    expect(reply.body).toMatchObject({ code: "invalid_input", field: Object.keys(fault)[0] });
  }
  expect((await user.get("/me")).body.role).toBe("surgeon");
});
