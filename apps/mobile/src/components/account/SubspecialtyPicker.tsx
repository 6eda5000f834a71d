import type { User } from "@lamella/contract";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, Text, Touchable } from "@/components/primitives";
import { PendingList } from "@/components/shared";
import { useSubspecialties } from "@/features/account/useSubspecialties";
import { themedStyles } from "@/theme";

/** The `subspecialties` field of the form around it. */
export function SubspecialtyPicker(): ReactElement {
  const { t } = useTranslation("you");
  const styles = useStyles();
  const query = useSubspecialties();
  const subspecialties = query.data;
  const { value, onChange } = useController<User, "subspecialties">({
    name: "subspecialties",
  }).field;

  if (!subspecialties) return <PendingList query={query} />;

  const defaultNames = subspecialties.filter(({ isDefault }) => isDefault).map(({ name }) => name);
  return (
    <>
      <View role="group" aria-label={t("interests.subspecialties")} style={styles.grid}>
        {subspecialties.map(({ id, name }) => {
          const isChosen = value.includes(id);
          return (
            <Touchable
              key={id}
              role="checkbox"
              aria-checked={isChosen}
              onPress={() =>
                onChange(isChosen ? value.filter((other) => other !== id) : [...value, id])
              }
              style={[styles.choice, isChosen && styles.chosen]}
            >
              <Text variant="label" style={styles.name}>
                {name}
              </Text>
              <Icon
                name={isChosen ? "checkmark-circle" : "add"}
                tone={isChosen ? "accent" : "quiet"}
              />
            </Touchable>
          );
        })}
      </View>
      <Text variant="small" tone="quiet">
        {value.length > 0
          ? t("chosenCount", { count: value.length })
          : t("defaultsHint", { names: defaultNames.join(", ") })}
      </Text>
    </>
  );
}

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  choice: {
    flexBasis: "40%",
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    minHeight: size.row,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    backgroundColor: colors.surface,
    borderWidth: size.hairline,
    borderColor: colors.hairline,
    borderRadius: radius.md,
  },
  chosen: { backgroundColor: colors.accentSoft, borderColor: colors.accent },
  name: { flex: 1 },
}));
