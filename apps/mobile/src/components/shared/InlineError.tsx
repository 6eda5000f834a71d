import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "./Banner";

interface InlineErrorProps {
  message: string;
  onRetry?: () => void;
}

export function InlineError({ message, onRetry }: InlineErrorProps): ReactElement {
  const { t } = useTranslation("common");
  return (
    <Banner
      inset
      tone="error"
      icon="alert-circle-outline"
      message={message}
      action={onRetry && { label: t("retry"), onPress: onRetry }}
    />
  );
}
