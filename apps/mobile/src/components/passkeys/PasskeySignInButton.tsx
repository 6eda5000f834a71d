import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/primitives";
import { InlineError } from "@/components/shared";
import { usePasskeySignIn } from "@/features/auth/authActions";
import { describePasskeyError } from "@/features/passkeys/describePasskeyError";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useServices } from "@/hooks/useServices";

export function PasskeySignInButton(): ReactElement | null {
  const { t } = useTranslation("passkeys");
  const { passkeys } = useServices();
  const isOnline = useIsOnline();
  const signIn = usePasskeySignIn();
  if (!passkeys.isSupported()) return null;

  return (
    <>
      {/* `SignInNotice` already reports being offline. */}
      {signIn.error && isOnline && <InlineError message={describePasskeyError(signIn.error)} />}
      <Button
        kind="plain"
        icon="finger-print-outline"
        label={t("signIn")}
        loading={signIn.isPending}
        onPress={() => signIn.mutate()}
      />
    </>
  );
}
