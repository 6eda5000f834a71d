import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/shared";
import { useRecords } from "@/sync";

import { type NoteConflict, NoteConflictSheet } from "./NoteConflictSheet";

interface NoteConflictBannerProps {
  /** Limits the banner to one paper's conflicts. */
  pmid?: string;
  inset?: boolean;
}

/** Offers back, one at a time, the notes that lost to a concurrent edit. */
export function NoteConflictBanner({ pmid, inset }: NoteConflictBannerProps): ReactElement {
  const { t } = useTranslation("library");
  const [openConflict, setOpenConflict] = useState<NoteConflict>();
  const conflicts = [...useRecords("noteConflict")]
    .map(([id, value]) => ({ id, ...value }))
    .filter((conflict) => pmid === undefined || conflict.pmid === pmid);
  return (
    <>
      {conflicts.length > 0 && (
        <Banner
          inset={inset}
          icon="documents-outline"
          message={t("conflict.banner", { count: conflicts.length })}
          action={{ label: t("conflict.review"), onPress: () => setOpenConflict(conflicts[0]) }}
        />
      )}
      {openConflict && (
        <NoteConflictSheet conflict={openConflict} onClosed={() => setOpenConflict(undefined)} />
      )}
    </>
  );
}
