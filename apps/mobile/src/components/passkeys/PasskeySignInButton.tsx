import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/primitives";
import { Banner, InlineError } from "@/components/shared";
import { usePasskeySignIn } from "@/features/auth/authActions";
import { describePasskeyError } from "@/features/passkeys/describePasskeyError";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useServices } from "@/hooks/useServices";
import { PasskeyError } from "@/services/passkeyError";

function PasskeySignInError({ error }: { error: Error }): ReactElement {
  const { t } = useTranslation("passkeys");
  if (error instanceof PasskeyError && error.reason === "canceled") {
    return <Banner inset tone="accent" icon="key-outline" message={t("signInCanceled")} />;
  }
  return <InlineError message={describePasskeyError(error)} />;
}

export function PasskeySignInButton(): ReactElement | null {
  const { t } = useTranslation("passkeys");
  const { passkeys } = useServices();
  const isOnline = useIsOnline();
  const signIn = usePasskeySignIn();
  if (!passkeys.isSupported()) return null;

  return (
    <>
      {/* `SignInNotice` already reports being offline. */}
      {signIn.error && isOnline && <PasskeySignInError error={signIn.error} />}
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
