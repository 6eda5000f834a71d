import { useSessionStore } from "@/stores/sessionStore";

type AuthStage = "signedOut" | "onboarding" | "signedIn";

export function useAuthStage(): AuthStage {
  return useSessionStore(({ session }) => {
    if (!session) return "signedOut";
    return session.onboarded ? "signedIn" : "onboarding";
  });
}
