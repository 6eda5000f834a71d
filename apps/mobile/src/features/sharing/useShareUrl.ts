import { Platform } from "react-native";

import { useServices } from "@/hooks/useServices";

/** Links to the web build, which the server hosts at `apiUrl` unless the app is itself that build. */
export function useShareUrl(token: string): string {
  const { apiUrl } = useServices();
  const origin = Platform.OS === "web" ? location.origin : apiUrl;
  return `${origin}/app/shared/${token}`;
}
