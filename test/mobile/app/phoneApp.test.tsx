import { notifyManager } from "@tanstack/react-query";
import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { queryKeys } from "@/api/queryKeys";
import { App } from "@/App";
import { createRuntime } from "@/services/runtime";
import { useSessionStore } from "@/stores/sessionStore";

import { createMemoryServices } from "../support/memoryServices";
import { answerWith, reply, someUser } from "../support/serverDouble";

const PATIENT = { timeout: 30_000 };

const closeApp = () => useSessionStore.setState(useSessionStore.getInitialState());

notifyManager.setNotifyFunction(act);
beforeEach(closeApp);

test("signing in stores the token and opens onboarding", async () => {
  const user = { ...someUser, onboarded: false };
  const replies = {
    "/auth/start": { expiresInSeconds: 600 },
    "/auth/verify": { token: "new-token", user, shouldOfferPasskey: false },
    "/subspecialties": { items: [] },
    "/topics": { items: [] },
    "/topic-suggestions": { items: [] },
  };
  answerWith((url) => reply(200, replies[new URL(url).pathname]));
  const services = createMemoryServices();
  render(<App services={services} />);

  fireEvent.changeText(await screen.findByLabelText("Email", {}, PATIENT), user.email);
  fireEvent.press(screen.getByText("Email me a code"));
  fireEvent.changeText(await screen.findByLabelText("Six-digit code", {}, PATIENT), "482 913");

  expect(await screen.findByText("What is your role?", {}, PATIENT)).toBeOnTheScreen();
  expect(await services.tokenStore.read()).toBe("new-token");
  expect([...services.storage.values.values()].join()).not.toContain("new-token");
});

test("after a restart with no network, stored data shows and no call is made", async () => {
  const services = createMemoryServices();
  await createRuntime(services).sessionKeeper.begin("token", someUser);
  const { cache } = useSessionStore.getState().session;
  cache.queryClient.setQueryData(queryKeys.topics, [
    {
      id: "t1",
      name: "Meniscus",
      query: "menisc*",
      weekMatchCount: 4,
      lastRunAt: someUser.createdAt,
    },
  ]);
  await cache.close();
  closeApp();

  const fetch = answerWith(() => reply(500));
  services.connectivity.set(false);
  render(<App services={services} />);
  fireEvent.press(await screen.findByText("You", {}, PATIENT));
  fireEvent.press(await screen.findByText("1 of 3", {}, PATIENT));

  expect(await screen.findByText("4 matches this week", {}, PATIENT)).toBeOnTheScreen();
  expect(fetch).not.toHaveBeenCalled();
});
