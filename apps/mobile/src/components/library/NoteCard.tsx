import type { ReactElement } from "react";

import { Text } from "@/components/primitives";
import { Card, SectionLabel } from "@/components/shared";

export function NoteCard({ label, text }: { label: string; text: string }): ReactElement {
  return (
    <Card>
      <SectionLabel label={label} />
      <Text selectable>{text}</Text>
    </Card>
  );
}
