import { StackActions, useNavigation } from "@react-navigation/native";

import type { RootStackParamList } from "@/navigation/types";

export function useOpenResearcher(): (person: {
  orcid: string | null;
  name: string | null;
}) => void {
  const navigation = useNavigation();
  return ({ orcid, name }) => {
    const params: RootStackParamList["Researcher"] = {
      ...(orcid && { orcid }),
      ...(name && { name }),
    };
    // `navigate` would replace the params when a Researcher screen opens another one.
    navigation.dispatch(StackActions.push("Researcher", params));
  };
}
