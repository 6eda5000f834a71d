import { type ReactElement, type Ref, useState } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, type TextInputProps, View } from "react-native";

import { themedStyles, useTheme } from "@/theme";

import { Text } from "./Text";

export interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  /** Shows "12 / 60". Unlike `maxLength`, it never cuts pasted text. */
  characterLimit?: number;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  characterLimit,
  onFocus,
  onBlur,
  style,
  ...input
}: TextFieldProps): ReactElement {
  const { t } = useTranslation("common");
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setFocused] = useState(false);
  const length = input.value?.length ?? 0;
  const note = error ?? hint;

  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <Text variant="meta" tone="quiet">
          {label}
        </Text>
        {characterLimit !== undefined && (
          <Text variant="meta" tone={length > characterLimit ? "error" : "quiet"}>
            {t("characterCount", { length, limit: characterLimit })}
          </Text>
        )}
      </View>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={note}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.textQuiet}
        cursorColor={colors.accent}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
        {...input}
      />
      {Boolean(note) && (
        <Text role={error ? "alert" : undefined} variant="small" tone={error ? "error" : "quiet"}>
          {note}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, size, space, typography }) => ({
  field: { gap: space.sm },
  labels: { flexDirection: "row", justifyContent: "space-between", gap: space.sm },
  input: {
    // No line height on one line: iOS would push the text off center.
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    minHeight: size.control,
    padding: space.md,
    color: colors.text,
    backgroundColor: colors.surface,
    borderWidth: size.hairline,
    borderColor: colors.outline,
    borderRadius: radius.md,
  },
  multiline: {
    minHeight: size.textArea,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: "top",
  },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: "solid",
    outlineWidth: size.hairline,
  },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
}));
