import type { Profile } from "@lamella/contract";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { Button } from "@/components/primitives";
import { ActionBar, Banner, LargeTitle, ScrollBody } from "@/components/shared";
import { useShareSnapshot } from "@/features/profile/useShareSnapshot";
import { themedStyles } from "@/theme";

import { SnapshotCard } from "./SnapshotCard";

const IMAGE_WIDTH_PIXELS = 1248;

export function SnapshotSharing({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation("profile");
  const styles = useStyles();
  const pixelRatio = useWindowDimensions().scale;
  const [previewWidth, setPreviewWidth] = useState(0);
  const cardRef = useRef<View>(null);
  const shareSnapshot = useShareSnapshot(cardRef);
  return (
    <>
      {/* The capture uses a hidden copy, so that its resolution is the same on every screen. */}
      <View aria-hidden style={styles.hidden}>
        <View ref={cardRef} collapsable={false} style={styles.capture}>
          <SnapshotCard profile={profile} width={IMAGE_WIDTH_PIXELS / pixelRatio} />
        </View>
      </View>
      <ScrollBody tabIndex={0}>
        <LargeTitle title={t("snapshot.title")} subtitle={t("snapshot.subtitle")} />
        <View
          style={styles.preview}
          onLayout={({ nativeEvent }) => setPreviewWidth(nativeEvent.layout.width)}
        >
          {previewWidth > 0 && <SnapshotCard profile={profile} width={previewWidth} />}
        </View>
      </ScrollBody>
      {shareSnapshot.isError && (
        <Banner tone="error" icon="alert-circle-outline" message={t("snapshot.failed")} />
      )}
      <ActionBar>
        <Button
          icon="share-outline"
          label={t("snapshot.share")}
          loading={shareSnapshot.isPending}
          onPress={() => shareSnapshot.mutate()}
        />
      </ActionBar>
    </>
  );
}

const useStyles = themedStyles(({ radius, size }) => ({
  hidden: { height: 0, overflow: "hidden" },
  capture: { position: "absolute" },
  preview: {
    alignSelf: "center",
    width: "100%",
    maxWidth: size.snapshot.width,
    borderRadius: radius.lg,
    overflow: "hidden",
  },
}));
