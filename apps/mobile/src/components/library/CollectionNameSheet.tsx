import type { ReactElement } from "react";

import { Sheet } from "@/components/shared";
import type { OverlayProps } from "@/components/shared/Overlay";
import { useCollectionNameForm } from "@/features/library/useCollectionNameForm";

import { CollectionNameFields } from "./CollectionNameFields";

interface CollectionNameSheetProps extends OverlayProps {
  submitLabel: string;
  initialName?: string;
  /** Resolves to whether the name was stored. */
  onSubmit: (name: string) => Promise<boolean>;
}

/** The form state lives outside the sheet, so a draft survives an accidental dismissal. */
export function CollectionNameSheet({
  submitLabel,
  initialName,
  onSubmit,
  ...sheet
}: CollectionNameSheetProps): ReactElement {
  const form = useCollectionNameForm(async (name) => {
    const isStored = await onSubmit(name);
    if (isStored) sheet.onClose();
    return isStored;
  }, initialName);

  return (
    <Sheet {...sheet}>
      <CollectionNameFields form={form} submitLabel={submitLabel} />
    </Sheet>
  );
}
