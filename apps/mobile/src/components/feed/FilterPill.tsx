import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/primitives";
import { type Option, OptionList, Pill, Sheet } from "@/components/shared";

interface FilterPillProps<Value> {
  label: string;
  title: string;
  options: Option<Value>[];
  selected: Value[];
  onChange: (selected: Value[]) => void;
  /** How many papers the choice leaves, once that is known. */
  total: number | undefined;
}

/** A pill and its sheet of choices. A choice takes effect at once. */
export function FilterPill<Value extends string | number>({
  label,
  title,
  options,
  selected,
  onChange,
  total,
}: FilterPillProps<Value>): ReactElement {
  const { t } = useTranslation(["feed", "common"]);
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);

  function toggle(pressed: Value): void {
    const values = options.map(({ value }) => value);
    onChange(values.filter((value) => selected.includes(value) !== (value === pressed)));
  }

  return (
    <>
      <Pill
        opensSheet
        label={label}
        selected={selected.length > 0}
        aria-expanded={isOpen}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={title}
        onClose={close}
        footer={
          <>
            <Button
              label={total === undefined ? t("common:done") : t("filters.show", { count: total })}
              onPress={close}
            />
            <Button
              kind="plain"
              label={t("filters.clearOne")}
              disabled={selected.length === 0}
              onPress={() => onChange([])}
            />
          </>
        }
      >
        <OptionList multiple options={options} selected={selected} onSelect={toggle} />
      </Sheet>
    </>
  );
}
