import type { User } from "@lamella/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton, Text } from "@/components/primitives";
import { useInterestNames } from "@/features/profile/useInterestNames";
import { themedStyles } from "@/theme";

/** Without a `name` from ORCID, the role is the title. */
export function ProfileHeader({ user, name }: { user: User; name: string | null }): ReactElement {
  const { t } = useTranslation("you");
  const styles = useStyles();
  const navigation = useNavigation();
  const { roleName, subspecialtyNames } = useInterestNames(user);
  const interests = user.subspecialties.length > 0 ? subspecialtyNames : t("defaultSubspecialties");
  return (
    <View style={styles.row}>
      <View style={styles.labels}>
        <Text role="heading" aria-level={2} variant="heading">
          {name ?? roleName ?? t("noRole")}
        </Text>
        <Text variant="small" tone="secondary">
          {[name && roleName, interests].filter(Boolean).join(" · ")}
        </Text>
      </View>
      <View style={styles.action}>
        <IconButton
          icon="create-outline"
          size="md"
          tone="accent"
          label={t("interests.edit")}
          onPress={() => navigation.navigate("Interests")}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  row: { flexDirection: "row" },
  labels: { flex: 1, gap: space.xxs },
  action: { marginTop: -space.sm, marginRight: -space.md },
}));
