import type { ReactElement } from "react";

import { Text } from "@/components/primitives";
import type { TextVariant } from "@/theme/tokens/typography";

import { displayTitle } from "./displayTitle";

const LONG_TITLE_LENGTH = 90;
const VERY_LONG_TITLE_LENGTH = 160;

function selectVariant(title: string): TextVariant {
  if (title.length > VERY_LONG_TITLE_LENGTH) return "longTitle";
  return title.length > LONG_TITLE_LENGTH ? "heading" : "paperTitle";
}

/** A screen's main heading. Longer titles are set smaller, to keep the evidence level in view. */
export function PaperTitle({ title }: { title: string }): ReactElement {
  return (
    <Text selectable role="heading" variant={selectVariant(title)}>
      {displayTitle(title)}
    </Text>
  );
}
