import type { Paper, RecordChange } from "@lamella/contract";
import { useTranslation } from "react-i18next";

import { showToast } from "@/components/shared";
import { useRememberPaper } from "@/features/papers/usePapers";
import { useServices } from "@/hooks/useServices";
import { useSyncEngine } from "@/sync";

import {
  buildAddChanges,
  buildMoveChanges,
  buildNoteChanges,
  buildRemoveChanges,
  buildSaveChanges,
  buildUndoChanges,
  buildUnsaveChanges,
  type PaperEditContext,
} from "./libraryChanges";
import type { Collection } from "./libraryRecords";

interface PaperActions {
  savePaper: () => void;
  unsavePaper: () => void;
  setMembership: (collectionId: string, isMember: boolean) => void;
  removeFromCollection: (collection: Collection) => void;
  moveToCollection: (source: Collection, target: Collection) => void;
  /** Resolves to false if the device could not store the note. */
  saveNote: (text: string) => Promise<boolean>;
  /** Deletes the conflict record and, if `text` is given, makes that the note. */
  resolveNoteConflict: (conflictId: string, text?: string) => void;
}

/** Pass `paper` where it may be unsaved: it is then cached, so that the library shows it offline. */
export function usePaperActions(pmid: string, paper?: Paper): PaperActions {
  const { t } = useTranslation(["library", "common"]);
  const engine = useSyncEngine();
  const { haptics } = useServices();
  const rememberPaper = useRememberPaper();

  function createContext(): PaperEditContext {
    return { source: engine, pmid, now: new Date().toISOString() };
  }

  function writeChanges(changes: RecordChange[]): Promise<boolean> {
    haptics.tick();
    if (paper) rememberPaper(paper);
    return engine.write(changes);
  }

  async function writeWithUndo(changes: RecordChange[], message: string): Promise<void> {
    const undoChanges = buildUndoChanges(createContext(), changes);
    if (!(await writeChanges(changes))) return;
    showToast({
      message,
      action: { label: t("common:undo"), onPress: () => void writeChanges(undoChanges) },
    });
  }

  return {
    savePaper: () => void writeChanges(buildSaveChanges(createContext())),
    unsavePaper() {
      const hasNote = engine.getRecords("note").has(pmid);
      const message = t(hasNote ? "toast.unsavedWithNote" : "toast.unsaved");
      void writeWithUndo(buildUnsaveChanges(createContext()), message);
    },
    setMembership(collectionId, isMember) {
      const buildChanges = isMember ? buildAddChanges : buildRemoveChanges;
      void writeChanges(buildChanges(createContext(), collectionId));
    },
    removeFromCollection({ id, name }) {
      void writeWithUndo(buildRemoveChanges(createContext(), id), t("toast.removed", { name }));
    },
    moveToCollection(source, target) {
      const changes = buildMoveChanges(createContext(), source.id, target.id);
      void writeWithUndo(changes, t("toast.moved", { name: target.name }));
    },
    saveNote: (text) => writeChanges(buildNoteChanges(createContext(), text)),
    resolveNoteConflict(conflictId, text) {
      const noteChanges = text === undefined ? [] : buildNoteChanges(createContext(), text);
      void writeWithUndo(
        [...noteChanges, { kind: "noteConflict", key: conflictId, value: null }],
        t(text === undefined ? "toast.noteDiscarded" : "toast.noteRecovered"),
      );
    },
  };
}
