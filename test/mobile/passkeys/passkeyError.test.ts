import { toPasskeyError } from "@/services/passkeyError";

test.each([
  ["browser", { name: "NotAllowedError" }, "canceled"],
  ["browser", { name: "InvalidStateError" }, "duplicate"],
  ["browser", { name: "SecurityError" }, "unknown"],
  ["iOS", { code: "ERR_USER_CANCELLED" }, "canceled"],
  ["iOS", { code: "ERR_BIOMETRIC" }, "noBiometrics"],
  ["Android", { code: "Passkey Get", message: "UserCancelled" }, "canceled"],
  ["Android", { code: "Passkey Get", message: "NoCredentials" }, "noCredential"],
  ["Android", { code: "Passkey Create", message: "DomError: InvalidStateError - x" }, "duplicate"],
])("the %s error %j maps to %s", (_, fields, expectedReason) => {
  expect(toPasskeyError(Object.assign(new Error(), fields)).reason).toBe(expectedReason);
});
