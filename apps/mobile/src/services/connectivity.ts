import { addEventListener, configure } from "@react-native-community/netinfo";

export interface Connectivity {
  /** Reports whether the device has a network, now and at each change. Returns a way to stop. */
  watch(listener: (isConnected: boolean) => void): () => void;
}

export const phoneConnectivity: Connectivity = {
  watch(listener) {
    // NetInfo would otherwise poll a Google address. Only our own server matters.
    configure({ reachabilityShouldRun: () => false });
    return addEventListener((state) => listener(state.isConnected !== false));
  },
};

export const browserConnectivity: Connectivity = {
  watch(listener) {
    const report = (): void => listener(navigator.onLine);
    const watching = new AbortController();
    window.addEventListener("online", report, { signal: watching.signal });
    window.addEventListener("offline", report, { signal: watching.signal });
    report();
    return () => watching.abort();
  },
};
