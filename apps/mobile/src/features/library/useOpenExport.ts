import { useNavigation } from "@react-navigation/native";

import { usePlanGate } from "@/features/premium/usePlanGate";

/** Opens Export, or the Paywall if the plan has no export. All saved has no `collectionId`. */
export function useOpenExport(collectionId?: string): () => void {
  const navigation = useNavigation();
  const checkPlanLimit = usePlanGate();
  return () => {
    if (!checkPlanLimit("exports", 0)) return;
    navigation.navigate("Export", collectionId ? { collectionId } : undefined);
  };
}
