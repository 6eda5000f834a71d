import type { Share } from "@lamella/contract";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, Text } from "@/components/primitives";
import { ActionBar, ScrollBody } from "@/components/shared";
import { useUpdateShareMode } from "@/features/sharing/shareMutations";
import { useShareUrl } from "@/features/sharing/useShareUrl";
import { useLinkSharing } from "@/hooks/useLinkSharing";

import { RevokeShareButton } from "./RevokeShareButton";
import { ShareLinkCard } from "./ShareLinkCard";
import { ShareModePicker } from "./ShareModePicker";

interface ActiveShareProps {
  share: Share;
  collectionName: string;
  heading: ReactNode;
}

export function ActiveShare({ share, collectionName, heading }: ActiveShareProps): ReactElement {
  const { t } = useTranslation("sharing");
  const url = useShareUrl(share.token);
  const { copyLink, shareLink } = useLinkSharing();
  const updateMode = useUpdateShareMode(share);
  return (
    <>
      <ScrollBody>
        {heading}
        <ShareLinkCard url={url} />
        <ShareModePicker
          mode={updateMode.isPending ? updateMode.variables : share.mode}
          onChange={(mode) => updateMode.mutate(mode)}
        />
        <RevokeShareButton share={share} />
        <Text variant="meta" tone="quiet">
          {t("privacy")}
        </Text>
      </ScrollBody>
      <ActionBar>
        <Button kind="secondary" label={t("copyLink")} onPress={() => void copyLink(url)} />
        <Button label={t("shareLink")} onPress={() => void shareLink(collectionName, url)} />
      </ActionBar>
    </>
  );
}
