import type { Profile } from "@lamella/contract";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { Text } from "@/components/primitives";
import { Wordmark } from "@/components/shared";
import { useMe } from "@/features/account/useMe";
import { useInterestNames } from "@/features/profile/useInterestNames";
import { createSnapshotTheme, ThemeContext, themedStyles, useTheme } from "@/theme";
import { formatDate } from "@/utils/dates";

import { ResearchSummary } from "./ResearchSummary";

/** Radii of the decorative rings, as fractions of the card's width. */
const RING_RADII = [0.12, 0.22, 0.32, 0.42];

export function SnapshotCard({
  profile,
  width,
}: {
  profile: Profile;
  width: number;
}): ReactElement {
  const { fontScale } = useWindowDimensions();
  const theme = useMemo(() => createSnapshotTheme(width, fontScale), [width, fontScale]);
  return (
    <ThemeContext value={theme}>
      <SnapshotContent profile={profile} />
    </ThemeContext>
  );
}

function SnapshotContent({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation("profile");
  const styles = useStyles();
  const { width } = useTheme().size.snapshot;
  const { roleName, subspecialtyNames } = useInterestNames(useMe().data);
  const subtitle = [roleName, subspecialtyNames].filter(Boolean).join(" · ");
  return (
    <View style={styles.card}>
      {RING_RADII.map((fraction) => {
        const radius = fraction * width;
        const bounds = { top: -radius, right: -radius, width: 2 * radius, height: 2 * radius };
        return <View key={fraction} style={[styles.ring, bounds, { borderRadius: radius }]} />;
      })}
      <View style={styles.body}>
        <View style={styles.header}>
          <Text variant="screenTitle">{profile.name ?? t("snapshot.unnamed")}</Text>
          {subtitle !== "" && (
            <Text variant="small" tone="accent">
              {subtitle}
            </Text>
          )}
        </View>
        <ResearchSummary totals={profile.totals} />
      </View>
      <View style={styles.footer}>
        <Wordmark />
        <View style={styles.source}>
          <Text variant="meta" tone="secondary">
            {t("snapshot.source", { orcidId: profile.orcidId })}
          </Text>
          {profile.syncedAt !== null && (
            <Text variant="meta" tone="quiet">
              {t("snapshot.date", { date: formatDate(profile.syncedAt, "day") })}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, size, space }) => ({
  card: { ...size.snapshot, overflow: "hidden", backgroundColor: colors.surface },
  ring: { position: "absolute", borderWidth: space.lg, borderColor: colors.fill },
  body: { flexGrow: 1, justifyContent: "space-between", gap: space.lg, padding: space.xxl },
  header: { gap: space.xs },
  footer: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: space.xxl,
    paddingVertical: space.md,
    backgroundColor: colors.fill,
  },
  source: { alignItems: "flex-end" },
}));
