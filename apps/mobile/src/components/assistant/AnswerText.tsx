import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Text, Touchable } from "@/components/primitives";
import { parseAnswer } from "@/features/assistant/parseAnswer";
import type { Answer } from "@/features/assistant/readAnswerStream";
import { useOpenPaper } from "@/features/papers/usePaper";
import { useTheme } from "@/theme";

import { CitationBadge } from "./CitationBadge";

export function AnswerText({ answer }: { answer: Answer }): ReactElement[] {
  const { t } = useTranslation("assistant");
  const { space } = useTheme();
  const openPaper = useOpenPaper();
  return parseAnswer(answer).map((segments, paragraphIndex) => (
    <Text key={paragraphIndex} variant="reading">
      {segments.map((segment, segmentIndex) =>
        typeof segment === "string" ? (
          segment
        ) : (
          <Touchable
            key={segmentIndex}
            aria-label={t("answer.citation", {
              number: segment.number,
              title: segment.paper.title,
            })}
            hitSlop={space.md}
            onPress={() => openPaper(segment.paper)}
          >
            <CitationBadge number={segment.number} />
          </Touchable>
        ),
      )}
    </Text>
  ));
}
