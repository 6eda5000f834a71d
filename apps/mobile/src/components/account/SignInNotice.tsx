import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner, InlineError } from "@/components/shared";
import { useIsOnline } from "@/hooks/useIsOnline";

interface SignInNoticeProps {
  error: string | undefined;
  /** Shown when nothing is wrong. */
  children: ReactNode;
}

export function SignInNotice({ error, children }: SignInNoticeProps): ReactElement {
  const { t } = useTranslation("auth");
  const isOnline = useIsOnline();
  if (!isOnline) return <Banner inset icon="cloud-offline-outline" message={t("offline")} />;
  return error ? <InlineError message={error} /> : <>{children}</>;
}
