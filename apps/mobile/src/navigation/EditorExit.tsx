import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useEffect, useState } from "react";

import { DiscardDialog } from "./DiscardDialog";

interface EditorExitProps {
  hasChanges: boolean;
  isSaved: boolean;
}

/** Closes an editor once it has saved, and asks before any other way out drops its changes. */
export function EditorExit({ hasChanges, isSaved }: EditorExitProps): ReactElement {
  const navigation = useNavigation();
  const [heldExit, setHeldExit] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges && !isSaved, ({ data }) => setHeldExit(data.action));

  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <DiscardDialog
      visible={heldExit !== null}
      onKeep={() => setHeldExit(null)}
      onDiscard={() => heldExit && navigation.dispatch(heldExit)}
    />
  );
}
