import { type Role, ROLES, type User } from "@lamella/contract";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, type IconName, Text, Touchable } from "@/components/primitives";
import { themedStyles } from "@/theme";

const ICON_OF_ROLE: Record<Role, IconName> = {
  surgeon: "medkit-outline",
  researcher: "flask-outline",
  student: "school-outline",
};

/** The `role` field of the form around it. */
export function RolePicker(): ReactElement {
  const { t } = useTranslation("you");
  const styles = useStyles();
  const { value, onChange } = useController<User, "role">({ name: "role" }).field;
  return (
    <View role="radiogroup" aria-label={t("interests.role")} style={styles.list}>
      {ROLES.map((role) => {
        const isChosen = role === value;
        return (
          <Touchable
            key={role}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(role)}
            style={[styles.choice, isChosen && styles.chosen]}
          >
            <Icon name={ICON_OF_ROLE[role]} size="lg" tone="accent" />
            <View style={styles.words}>
              <Text variant="cardTitle">{t(`roles.${role}.name`)}</Text>
              <Text variant="small" tone="secondary">
                {t(`roles.${role}.description`)}
              </Text>
            </View>
            <Icon
              name={isChosen ? "checkmark-circle" : "ellipse-outline"}
              size="lg"
              tone={isChosen ? "accent" : "quiet"}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  list: { gap: space.sm },
  choice: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.lg,
    backgroundColor: colors.surface,
    borderWidth: size.hairline,
    borderColor: colors.hairline,
    borderRadius: radius.lg,
  },
  chosen: { backgroundColor: colors.accentSoft, borderColor: colors.accent },
  words: { flex: 1 },
}));
