import { getPathFromState } from "@react-navigation/native";
import { notifyManager } from "@tanstack/react-query";
import { act, cleanup, render, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { App } from "@/App";
import { createLinking } from "@/navigation/linking";
import * as runtimeModule from "@/services/runtime";
import { useSessionStore } from "@/stores/sessionStore";

import { createMemoryServices } from "../support/memoryServices";
import { startSampleBackend } from "../support/sampleBackend";
import { buildScreenCases } from "./screenCases";

// Jest has no layout engine. FlashList's own jestSetup names an export that the package lacks.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 70 }),
}));

// The first render also compiles the modules that React Native loads lazily.
jest.setTimeout(180_000);
const WAIT_OPTIONS = { timeout: 90_000 };

const { config } = createLinking("");
const { Tabs, ...stackScreens } = config.screens;
const SCREEN_NAMES = Object.keys({ ...Tabs.screens, ...stackScreens });

// Hermes implements only Collator, DateTimeFormat and NumberFormat.
for (const name of [
  "DisplayNames",
  "ListFormat",
  "Locale",
  "PluralRules",
  "RelativeTimeFormat",
  "Segmenter",
]) {
  delete Intl[name];
}

const createRuntime = jest.spyOn(runtimeModule, "createRuntime");
let backend;
let sample;

notifyManager.setNotifyFunction(act);
beforeAll(async () => {
  backend = startSampleBackend();
  sample = await backend.sample;
});
afterAll(() => backend.stop());
afterEach(async () => {
  cleanup();
  await closeSession();
});

async function closeSession() {
  const { session } = useSessionStore.getState();
  await Promise.all([session?.sync.close(), session?.cache.close()]);
  useSessionStore.setState(useSessionStore.getInitialState());
}

function buildLink(name, params) {
  const state = { routes: [{ name, params }] };
  const rootState = name in Tabs.screens ? { routes: [{ name: "Tabs", state }] } : state;
  return `lamella:/${getPathFromState(rootState, config)}`;
}

/** A browser renders a string outside `Text`, but a phone does not. */
function findStringsOutsideText(node) {
  if (typeof node === "string") return [node];
  if (Array.isArray(node)) return node.flatMap(findStringsOutsideText);
  return node.type === "Text" ? [] : findStringsOutsideText(node.children ?? []);
}

/** Cold-starts the app from `link`, and returns its navigation ref. */
async function launchApp(link, stage = "signedIn") {
  const services = { ...createMemoryServices(), apiUrl: sample.url };
  if (stage !== "signedOut") {
    const user = { ...sample.user, onboarded: stage === "signedIn" };
    await createRuntime(services).sessionKeeper.begin(sample.token, user);
    await closeSession();
  }
  Linking.getInitialURL.mockResolvedValue(link);
  render(<App services={services} />);
  return createRuntime.mock.results.at(-1).value.navigationRef;
}

test.each(SCREEN_NAMES)("a link opens %s with its content", async (name) => {
  const { params, stage, text, inputValue } = buildScreenCases(sample)[name];

  const navigation = await launchApp(buildLink(name, params), stage);

  await (inputValue
    ? screen.findAllByDisplayValue(inputValue, {}, WAIT_OPTIONS)
    : screen.findAllByText(text, { exact: false }, WAIT_OPTIONS));
  expect(navigation.getCurrentRoute().name).toBe(name);
  expect(findStringsOutsideText(screen.toJSON())).toEqual([]);
});

test("every route of the navigator has a link", async () => {
  const navigation = await launchApp(null);
  await screen.findAllByText(buildScreenCases(sample).Feed.text, { exact: false }, WAIT_OPTIONS);

  const { routeNames, routes } = navigation.getRootState();
  expect(["Tabs", ...SCREEN_NAMES]).toEqual(
    expect.arrayContaining([...routeNames, ...routes[0].state.routeNames]),
  );
});
