import type { ReactElement } from "react";

import { Card, type Option, OptionList, SectionLabel } from "@/components/shared";
import { themedStyles } from "@/theme";

interface OptionCardProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A labeled, single-select list of options. */
export function OptionCard<Value extends string>({
  label,
  options,
  value,
  onChange,
}: OptionCardProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <SectionLabel label={label} />
      <OptionList options={options} selected={[value]} onSelect={onChange} />
    </Card>
  );
}

const useStyles = themedStyles(({ space }) => ({ card: { paddingBottom: space.sm } }));
