import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Platform, TextInput, View } from "react-native";

import { Icon, Spinner, Text, Touchable } from "@/components/primitives";
import type { QuestionForm } from "@/features/assistant/useQuestionForm";
import { themedStyles, useTheme } from "@/theme";

import { QuotaLine } from "./QuotaLine";

const MAX_VISIBLE_LINES = 4;

interface ComposerProps {
  form: QuestionForm;
  placeholder: string;
  canAsk: boolean;
}

export function Composer({ form, placeholder, canAsk }: ComposerProps): ReactElement {
  const { t } = useTranslation("assistant");
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setFocused] = useState(false);
  const canSend = canAsk && form.draft.trim() !== "";

  function sendDraft(): void {
    if (!canSend) return;
    Keyboard.dismiss();
    form.submitQuestion(form.draft);
  }

  return (
    <View style={styles.composer}>
      {form.errorMessage ? (
        <Text role="alert" variant="small" tone="error" centered>
          {form.errorMessage}
        </Text>
      ) : (
        <QuotaLine />
      )}
      <View style={[styles.field, isFocused && styles.focused]}>
        <TextInput
          aria-label={t("composer.label")}
          value={form.draft}
          placeholder={placeholder}
          multiline
          numberOfLines={form.draft === "" ? 1 : MAX_VISIBLE_LINES}
          enterKeyHint="send"
          submitBehavior="submit"
          // react-native-web reads only this prop; on phones `submitBehavior` overrides it.
          blurOnSubmit
          keyboardAppearance={scheme}
          placeholderTextColor={colors.textQuiet}
          cursorColor={colors.accent}
          onChangeText={form.changeDraft}
          onSubmitEditing={sendDraft}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={styles.input}
        />
        <Touchable
          aria-label={t("composer.send")}
          disabled={!canSend}
          onPress={sendDraft}
          style={[styles.sendTarget, !canSend && styles.disabled]}
        >
          <View style={styles.sendIcon}>
            {form.isSubmitting ? (
              <Spinner tone="onAccent" />
            ) : (
              <Icon name="arrow-up" tone="onAccent" />
            )}
          </View>
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, opacity, radius, size, space, typography }) => ({
  composer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: size.hairline,
    borderColor: colors.hairline,
  },
  field: {
    flexDirection: "row",
    alignItems: "flex-end",
    borderWidth: size.hairline,
    borderColor: colors.outline,
    borderRadius: radius.xl,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: "solid",
    outlineWidth: size.hairline,
  },
  input: {
    ...typography.body,
    flex: 1,
    paddingLeft: space.lg,
    paddingVertical: space.md,
    color: colors.text,
    // `field` draws the focus ring.
    outlineStyle: "solid",
    outlineWidth: 0,
    // A native input grows up to `numberOfLines`, whereas a textarea starts at that height.
    ...Platform.select({
      web: {
        fieldSizing: "content",
        maxHeight: typography.body.lineHeight * MAX_VISIBLE_LINES + space.md * 2,
      },
    }),
  },
  sendTarget: {
    width: size.control,
    height: size.control,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
  },
  sendIcon: {
    width: size.pill,
    height: size.pill,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
  disabled: { opacity: opacity.disabled },
}));
