import { TOPIC_QUERY_MAX_LENGTH } from "@lamella/contract";
import { type ReactElement, useRef, useState } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { type TextInputProps, View } from "react-native";

import { TextField } from "@/components/primitives";
import { Pill, PillRow } from "@/components/shared";
import {
  insertOperator,
  QUERY_OPERATORS,
  type QueryOperator,
} from "@/features/topics/queryOperators";
import { useTextField } from "@/hooks/useTextField";
import { themedStyles } from "@/theme";

export function QueryField(): ReactElement {
  const { t } = useTranslation("topics");
  const styles = useStyles();
  const { setFocus } = useFormContext();
  const queryField = useTextField("query");
  const cursor = useRef<number>(null);
  // Set only from an insertion until the cursor has moved: a held selection fights with typing.
  const [selection, setSelection] = useState<TextInputProps["selection"]>();

  function insert(operator: QueryOperator): void {
    const { value, onChangeText } = queryField;
    const next = insertOperator(value, cursor.current ?? value.length, operator);
    cursor.current = next.cursor;
    onChangeText(next.query);
    setSelection({ start: next.cursor, end: next.cursor });
    setFocus("query");
  }

  return (
    <View style={styles.block}>
      <TextField
        {...queryField}
        multiline
        label={t("editor.query")}
        placeholder={t("editor.queryPlaceholder")}
        characterLimit={TOPIC_QUERY_MAX_LENGTH}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        selection={selection}
        onChange={() => setSelection(undefined)}
        onSelectionChange={({ nativeEvent }) => {
          cursor.current = nativeEvent.selection.end;
          setSelection(undefined);
        }}
      />
      <PillRow>
        {QUERY_OPERATORS.map((operator) => (
          <Pill
            key={operator}
            label={operator}
            aria-label={t("editor.insert", { operator })}
            onPress={() => insert(operator)}
          />
        ))}
      </PillRow>
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({ block: { gap: space.xs } }));
