import { focusManager, onlineManager, QueryClientProvider } from "@tanstack/react-query";
import { render, renderHook, screen, waitFor } from "@testing-library/react-native";
import { format } from "date-fns/format";

import { UnreachableError } from "@/api/errors";
import { createQueryClient } from "@/api/queryClient";
import { queryKeys } from "@/api/queryKeys";
import { PaywallContent } from "@/components/premium/PaywallContent";
import { buildPaywallHeading } from "@/features/premium/paywallHeading";
import { savePendingReceipt } from "@/features/premium/pendingReceipt";
import { usePendingPurchaseRetry } from "@/features/premium/usePendingPurchaseRetry";
import { i18n } from "@/i18n";
import { RuntimeContext } from "@/services/runtime";
import { useSessionStore } from "@/stores/sessionStore";

import { createMemoryStorage } from "../support/memoryServices";
import { someUser } from "../support/serverDouble";

const PREMIUM_USER = { ...someUser, plan: "premium" };

function createWrapper(runtime, queryClient = createQueryClient()) {
  return function Wrapper({ children }) {
    return (
      <RuntimeContext value={runtime}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </RuntimeContext>
    );
  };
}

test("a build without a PurchaseService says that purchases are unavailable", async () => {
  render(<PaywallContent user={someUser} />, { wrapper: createWrapper({ services: {} }) });
  expect(await screen.findByText("Purchases aren't available in this build.")).toBeTruthy();
  expect(screen.queryByRole("button")).toBeNull();
});

test("a Premium user at a limit sees the limit and no purchase button", async () => {
  const wrapper = createWrapper({ services: { purchases: {} } });
  render(<PaywallContent user={PREMIUM_USER} limit="topics" />, { wrapper });
  expect(await screen.findByText(/Premium tracks up to 25 topics/)).toBeTruthy();
  expect(screen.getByRole("button")).toHaveAccessibleName("Done");
});

test("the Premium question limit names the next UTC midnight in local time", () => {
  const t = i18n.getFixedT("en", "premium");
  const now = new Date("2031-03-12T23:59:00Z");
  const expectedTime = format(new Date("2031-03-13T00:00:00Z"), "p");
  const expectedDay = now.getTimezoneOffset() === 0 ? "tomorrow" : "today";
  const { message } = buildPaywallHeading(t, PREMIUM_USER, "questions", now);
  expect(message).toContain(`${expectedDay} at ${expectedTime}`);
});

test.each([
  ["reconnection", (isActive) => onlineManager.setOnline(isActive)],
  ["foregrounding", (isActive) => focusManager.setFocused(isActive)],
])("a pending receipt is retried on %s", async (_name, setActive) => {
  const storage = createMemoryStorage();
  await savePendingReceipt(storage, someUser.id, { store: "google", receipt: "token-1" });
  useSessionStore.setState({ session: { userId: someUser.id } });
  const verifyPurchase = jest.fn(async () => PREMIUM_USER);
  verifyPurchase.mockRejectedValueOnce(new UnreachableError("offline"));
  const queryClient = createQueryClient();
  const wrapper = createWrapper({ api: { verifyPurchase }, services: { storage } }, queryClient);
  renderHook(usePendingPurchaseRetry, { wrapper });
  await waitFor(() => expect(verifyPurchase).toHaveBeenCalledTimes(1));

  setActive(false);
  setActive(true);
  await waitFor(() => expect(queryClient.getQueryData(queryKeys.me)).toEqual(PREMIUM_USER));
});
