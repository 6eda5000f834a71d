import { useNavigation } from "@react-navigation/native";

import { useAuthStage } from "./useAuthStage";

/** Returns a function that opens the first screen of the current auth stage. */
export function useEnterApp(): () => void {
  const navigation = useNavigation();
  const authStage = useAuthStage();
  return () => {
    if (authStage === "signedOut") navigation.navigate("SignIn");
    else if (authStage === "onboarding") navigation.navigate("Onboarding");
    else navigation.navigate("Tabs", undefined, { pop: true });
  };
}
