import { type IsoDate, PAST_WEEKS, shiftDate, weekStartOf } from "@lamella/contract";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { OptionList, Pill, Sheet } from "@/components/shared";
import { weekAge } from "@/features/feed/weekAge";
import { formatWeek } from "@/utils/dates";

interface WeekPickerProps {
  /** Undefined stands for the current week, and so moves on with the calendar. */
  week: IsoDate | undefined;
  onChange: (week: IsoDate | undefined) => void;
}

export function WeekPicker({ week, onChange }: WeekPickerProps): ReactElement {
  const { t } = useTranslation("matrix");
  const [isOpen, setOpen] = useState(false);
  const currentWeek = weekStartOf(new Date());
  const shown = week ?? currentWeek;
  const options = Array.from({ length: PAST_WEEKS + 1 }, (_, count) => {
    const value = shiftDate(currentWeek, -7 * count);
    return { value, label: formatWeek(value), description: t(`week.${weekAge(value)}`, { count }) };
  });

  function choose(chosen: IsoDate): void {
    setOpen(false);
    onChange(chosen === currentWeek ? undefined : chosen);
  }

  return (
    <>
      <Pill
        opensSheet
        label={formatWeek(shown)}
        selected={shown < currentWeek}
        aria-label={t("week.label", { week: formatWeek(shown) })}
        aria-expanded={isOpen}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title={t("week.title")} onClose={() => setOpen(false)}>
        <OptionList options={options} selected={[shown]} onSelect={choose} />
      </Sheet>
    </>
  );
}
