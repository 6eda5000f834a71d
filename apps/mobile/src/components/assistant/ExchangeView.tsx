import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Spinner, Text } from "@/components/primitives";
import type { Exchange } from "@/features/assistant/exchanges";
import { themedStyles } from "@/theme";

import { AnswerText } from "./AnswerText";
import { SourceList } from "./SourceList";

interface ExchangeViewProps {
  exchange: Exchange;
  isStreaming: boolean;
  /** Shown between the answer and its sources. */
  notice: ReactNode;
}

export function ExchangeView({ exchange, isStreaming, notice }: ExchangeViewProps): ReactElement {
  const { t } = useTranslation("assistant");
  const styles = useStyles();
  const { question, answer } = exchange;
  return (
    <View style={styles.exchange}>
      <View style={styles.question}>
        <Text selectable>{question}</Text>
      </View>
      {answer && <AnswerText answer={answer} />}
      {isStreaming && (
        <View role="status" style={styles.progress}>
          <Spinner />
          {!answer && (
            <Text variant="small" tone="quiet">
              {t("answer.searching")}
            </Text>
          )}
        </View>
      )}
      {notice}
      {!isStreaming && answer && <SourceList sources={answer.sources} />}
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  exchange: { gap: space.md },
  question: {
    alignSelf: "flex-end",
    maxWidth: "86%",
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.lg,
    borderBottomRightRadius: radius.sm,
    backgroundColor: colors.fill,
  },
  progress: { flexDirection: "row", alignItems: "center", gap: space.sm },
}));
