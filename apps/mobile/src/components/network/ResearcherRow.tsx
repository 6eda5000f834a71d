import type { Researcher } from "@lamella/contract";
import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import { Text, Touchable } from "@/components/primitives";
import { Pill } from "@/components/shared";
import { useFollowToggle } from "@/features/network/useFollowToggle";
import { useOpenResearcher } from "@/features/network/useOpenResearcher";
import { themedStyles } from "@/theme";

import { Avatar } from "./Avatar";

/** In a narrower window, the avatar would make the ORCID iD wrap. */
const MIN_WIDTH_WITH_AVATAR = 360;

interface ResearcherRowProps {
  researcher: Researcher;
  /** A line below the institutions. */
  caption?: string;
}

export function ResearcherRow({ researcher, caption }: ResearcherRowProps): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const openResearcher = useOpenResearcher();
  const { isFollowing, label, accessibilityLabel, toggleFollow } = useFollowToggle(researcher);
  const { orcid, name, institutions } = researcher;
  const hasInstitutions = institutions.length > 0;

  return (
    <View role="listitem" style={styles.row}>
      <Touchable style={styles.body} onPress={() => openResearcher(researcher)}>
        {width / fontScale >= MIN_WIDTH_WITH_AVATAR && <Avatar name={name} />}
        <View style={styles.labels}>
          <Text variant="bodyStrong">{name ?? orcid}</Text>
          {hasInstitutions && (
            <Text variant="meta" tone="secondary" numberOfLines={3}>
              {institutions.join(" · ")}
            </Text>
          )}
          {(caption !== undefined || !hasInstitutions) && (
            <Text variant="meta" tone="quiet">
              {caption ?? orcid}
            </Text>
          )}
        </View>
      </Touchable>
      <Pill
        label={label}
        aria-label={accessibilityLabel}
        selected={!isFollowing}
        onPress={toggleFollow}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors, size, space }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderBottomWidth: size.hairline,
    borderColor: colors.hairline,
  },
  body: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingVertical: space.md,
  },
  labels: { flex: 1, gap: space.xxs },
}));
