import type { Passkey } from "@lamella/contract";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { describeError } from "@/api/describeError";
import { ConfirmDialog, InlineError, ListGroup } from "@/components/shared";
import { useRemovePasskey } from "@/features/passkeys/usePasskeys";

import { PasskeyRow } from "./PasskeyRow";
import { PasskeysEmpty } from "./PasskeysEmpty";

export function PasskeyGroup({ passkeys }: { passkeys: Passkey[] }): ReactElement {
  const { t } = useTranslation("passkeys");
  const removePasskey = useRemovePasskey();
  const [selectedId, setSelectedId] = useState<string | null>(null);

  function closeDialog(): void {
    setSelectedId(null);
  }

  function confirmRemoval(): void {
    if (selectedId) removePasskey.mutate(selectedId, { onSettled: closeDialog });
  }

  return (
    <>
      {removePasskey.error && <InlineError message={describeError(removePasskey.error)} />}
      {passkeys.length === 0 ? (
        <PasskeysEmpty />
      ) : (
        <ListGroup>
          {passkeys.map((passkey) => (
            <PasskeyRow
              key={passkey.id}
              passkey={passkey}
              onRemove={() => setSelectedId(passkey.id)}
            />
          ))}
        </ListGroup>
      )}
      <ConfirmDialog
        destructive
        visible={selectedId !== null}
        title={t("remove.title")}
        message={t("remove.message")}
        confirmLabel={t("remove.action")}
        loading={removePasskey.isPending}
        onConfirm={confirmRemoval}
        onClose={closeDialog}
      />
    </>
  );
}
