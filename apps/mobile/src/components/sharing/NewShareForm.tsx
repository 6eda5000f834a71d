import type { ShareMode } from "@lamella/contract";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, Icon, Text } from "@/components/primitives";
import { ActionBar, Card, ScrollBody } from "@/components/shared";
import { useCreateShare } from "@/features/sharing/shareMutations";
import { useIsOnline } from "@/hooks/useIsOnline";

import { ShareModePicker } from "./ShareModePicker";

interface NewShareFormProps {
  collectionId: string;
  heading: ReactNode;
}

export function NewShareForm({ collectionId, heading }: NewShareFormProps): ReactElement {
  const { t } = useTranslation("sharing");
  const isOnline = useIsOnline();
  const createShare = useCreateShare(collectionId);
  const [mode, setMode] = useState<ShareMode>("read");
  return (
    <>
      <ScrollBody>
        {heading}
        <Card>
          <Icon name="qr-code-outline" size="lg" tone="accent" />
          <Text variant="cardTitle">{t("intro.title")}</Text>
          <Text variant="small" tone="secondary">
            {t("intro.message")}
          </Text>
        </Card>
        <ShareModePicker mode={mode} onChange={setMode} />
      </ScrollBody>
      <ActionBar>
        <Button
          icon="link-outline"
          label={t("createLink")}
          disabled={!isOnline}
          loading={createShare.isPending}
          onPress={() => createShare.mutate(mode)}
        />
      </ActionBar>
    </>
  );
}
