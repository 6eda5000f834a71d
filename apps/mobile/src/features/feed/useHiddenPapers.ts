import { useCallback, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { showToast } from "@/components/shared";
import { useRecords, useSyncEngine } from "@/sync";

interface HiddenPapers {
  hidden: ReadonlySet<string>;
  hide: (pmid: string) => void;
}

export function useHiddenPapers(): HiddenPapers {
  const { t } = useTranslation(["feed", "common"]);
  const engine = useSyncEngine();
  const records = useRecords("hidden");
  const hidden = useMemo(() => new Set(records.keys()), [records]);

  const hide = useCallback(
    (pmid: string) => {
      const undoHide = (): void => void engine.write([{ kind: "hidden", key: pmid, value: null }]);
      // If the write fails, the engine's toast replaces this one.
      showToast({
        message: t("hide.done"),
        action: { label: t("common:undo"), onPress: undoHide },
      });
      void engine.write([{ kind: "hidden", key: pmid, value: {} }]);
    },
    [engine, t],
  );

  return { hidden, hide };
}
