import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Icon, Text, Touchable } from "@/components/primitives";
import { useRecord } from "@/sync";
import { themedStyles } from "@/theme";

/** A list row's note, or a prompt to add one. Both open the editor. */
export function NotePreview({ pmid }: { pmid: string }): ReactElement {
  const { t } = useTranslation("library");
  const styles = useStyles();
  const navigation = useNavigation();
  const note = useRecord("note", pmid);
  return (
    <Touchable
      accessibilityHint={note && t("note.edit")}
      onPress={() => navigation.navigate("NoteEditor", { pmid })}
      style={[styles.button, note && styles.filled]}
    >
      <Icon name="create-outline" size="sm" tone="accent" />
      {note ? (
        <Text variant="small" numberOfLines={3} style={styles.text}>
          {note.text}
        </Text>
      ) : (
        <Text variant="chip" tone="accent">
          {t("note.add")}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  button: { flexDirection: "row", alignItems: "center", gap: space.sm, minHeight: size.target },
  filled: {
    flex: 1,
    marginVertical: space.md,
    marginRight: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.accentSoft,
  },
  text: { flex: 1 },
}));
