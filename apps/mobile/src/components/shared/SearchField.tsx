import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";

import { Icon, IconButton, Spinner } from "@/components/primitives";
import { themedStyles, useTheme } from "@/theme";

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessibility label. */
  placeholder: string;
  autoFocus?: boolean;
  loading?: boolean;
  onSubmit?: () => void;
}

export function SearchField({ loading, onSubmit, ...input }: SearchFieldProps): ReactElement {
  const { t } = useTranslation("search");
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setFocused] = useState(false);

  function clearText(): void {
    input.onChangeText("");
    inputRef.current?.focus();
  }

  return (
    <View style={[styles.field, isFocused && styles.focused]}>
      {loading ? <Spinner tone="quiet" /> : <Icon name="search-outline" tone="quiet" />}
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={input.placeholder}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={scheme}
        placeholderTextColor={colors.textQuiet}
        cursorColor={colors.accent}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        onSubmitEditing={onSubmit}
        style={styles.input}
        {...input}
      />
      {input.value !== "" && (
        <IconButton
          icon="close-circle"
          size="md"
          tone="quiet"
          label={t("clear")}
          onPress={clearText}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, size, space, typography }) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: space.md,
    backgroundColor: colors.fill,
    borderWidth: size.hairline,
    borderColor: colors.fill,
    borderRadius: radius.md,
  },
  focused: { borderColor: colors.accent },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    paddingLeft: space.sm,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The container's border is the focus indicator.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
}));
