import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { describeError } from "@/api/describeError";
import { Text } from "@/components/primitives";
import { Card, InlineError, Skeleton, SkeletonLine } from "@/components/shared";
import { useMe } from "@/features/account/useMe";
import { useSubspecialties } from "@/features/account/useSubspecialties";
import { themedStyles } from "@/theme";

export function AccountCard(): ReactElement {
  const { t } = useTranslation("you");
  const styles = useStyles();
  const { data: user, error, refetch } = useMe();
  const subspecialties = useSubspecialties().data ?? [];

  if (!user && error)
    return <InlineError message={describeError(error)} onRetry={() => refetch()} />;
  if (!user) {
    return (
      <Card>
        <Skeleton>
          <SkeletonLine thick width="70%" />
          <SkeletonLine width="50%" />
        </Skeleton>
      </Card>
    );
  }

  const chosen = subspecialties.filter(({ id }) => user.subspecialties.includes(id));
  return (
    <Card>
      <View style={styles.titleLine}>
        <Text variant="heading">{user.role ? t(`roles.${user.role}.name`) : t("noRole")}</Text>
        <Text variant="chip" tone="accent" style={styles.plan}>
          {t(`plans.${user.plan}`)}
        </Text>
      </View>
      <Text tone="secondary">
        {user.subspecialties.length > 0
          ? chosen.map(({ name }) => name).join(", ")
          : t("defaultSubspecialties")}
      </Text>
      <View style={styles.identity}>
        <Text variant="small" tone="quiet">
          {user.email}
        </Text>
        {user.orcidId !== null && (
          <Text variant="small" tone="quiet">
            {t("orcid", { orcidId: user.orcidId })}
          </Text>
        )}
      </View>
    </Card>
  );
}

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  titleLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.sm,
  },
  plan: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
    backgroundColor: colors.accentSoft,
  },
  identity: {
    gap: space.xs,
    marginTop: space.xs,
    paddingTop: space.md,
    borderTopWidth: size.hairline,
    borderColor: colors.hairline,
  },
}));
