import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, Text, Touchable } from "@/components/primitives";
import { BrandMark, ScrollBody, SectionLabel } from "@/components/shared";
import { themedStyles } from "@/theme";

import { ContextPaperCard } from "./ContextPaperCard";

const GENERAL_EXAMPLES = ["tranexamicAcid", "robotic", "rotatorCuff"] as const;
const PAPER_EXAMPLES = ["findings"] as const;

interface ThreadStartProps {
  contextPmid: string | undefined;
  canAsk: boolean;
  onAsk: (question: string) => void;
}

export function ThreadStart({ contextPmid, canAsk, onAsk }: ThreadStartProps): ReactElement {
  const { t } = useTranslation("assistant");
  const styles = useStyles();
  const questions = (contextPmid ? PAPER_EXAMPLES : GENERAL_EXAMPLES).map((key) =>
    t(`examples.${key}`),
  );
  return (
    <ScrollBody>
      {contextPmid ? (
        <ContextPaperCard pmid={contextPmid} />
      ) : (
        <View style={styles.introduction}>
          <BrandMark size="lg" />
          <Text role="heading" aria-level={2} variant="heading" centered>
            {t("start.title")}
          </Text>
          <Text variant="small" tone="secondary" centered>
            {t("start.message")}
          </Text>
        </View>
      )}
      <View>
        <SectionLabel label={t("start.examples")} />
        {questions.map((question, index) => (
          <Touchable
            key={question}
            disabled={!canAsk}
            onPress={() => onAsk(question)}
            style={[styles.example, index > 0 && styles.divider, !canAsk && styles.disabled]}
          >
            <Text style={styles.question}>{question}</Text>
            <Icon name="arrow-forward" tone="accent" />
          </Touchable>
        ))}
      </View>
    </ScrollBody>
  );
}

const useStyles = themedStyles(({ colors, opacity, size, space }) => ({
  introduction: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    padding: space.lg,
  },
  example: { flexDirection: "row", alignItems: "center", gap: space.md, paddingVertical: space.md },
  divider: { borderTopWidth: size.hairline, borderColor: colors.hairline },
  question: { flex: 1 },
  disabled: { opacity: opacity.disabled },
}));
