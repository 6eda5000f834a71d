import { type ReactElement, useState } from "react";

import type { IconName } from "@/components/primitives";
import { ListRow, type Option, OptionList, Sheet } from "@/components/shared";

interface SelectRowProps<Value> {
  icon: IconName;
  label: string;
  sheetTitle?: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Shows the selected option, and opens a sheet with all of them. */
export function SelectRow<Value extends string | number>({
  icon,
  label,
  sheetTitle = label,
  options,
  value,
  onChange,
}: SelectRowProps<Value>): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;

  function selectValue(selectedValue: Value): void {
    onChange(selectedValue);
    setOpen(false);
  }

  return (
    <>
      <ListRow icon={icon} label={label} value={selectedLabel} onPress={() => setOpen(true)} />
      <Sheet visible={isOpen} title={sheetTitle} onClose={() => setOpen(false)}>
        <OptionList options={options} selected={[value]} onSelect={selectValue} />
      </Sheet>
    </>
  );
}
