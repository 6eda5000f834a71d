import type { Conference } from "@lamella/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FilterPill } from "@/components/feed/FilterPill";
import { type Option, Pill, PillRow } from "@/components/shared";
import { useSubspecialties } from "@/features/account/useSubspecialties";
import {
  type ConferenceFilters,
  listUpcomingMonths,
} from "@/features/conferences/conferenceFilters";
import { useToday } from "@/features/conferences/useToday";
import { themedStyles } from "@/theme";
import { formatDate } from "@/utils/dates";

interface ConferenceFilterBarProps {
  conferences: Conference[];
  filters: ConferenceFilters;
  onChange: (filters: ConferenceFilters) => void;
}

export function ConferenceFilterBar({
  conferences,
  filters,
  onChange,
}: ConferenceFilterBarProps): ReactElement {
  const { t } = useTranslation("conferences");
  const styles = useStyles();
  const today = useToday();
  const subspecialties = useSubspecialties().data ?? [];
  const { subspecialtyIds, months, isStarredOnly } = filters;
  const subspecialtyOptions = subspecialties.map(({ id, name }) => ({ value: id, label: name }));
  const monthOptions = listUpcomingMonths(conferences, today).map((month) => ({
    value: month,
    label: formatDate(`${month}-01`, "month"),
  }));

  function describeSelection(options: Option<string>[], selected: string[]): string | undefined {
    const label = options.find(({ value }) => selected.includes(value))?.label;
    return selected.length > 1
      ? t("filters.several", { label, count: selected.length - 1 })
      : label;
  }

  return (
    <View style={styles.bar}>
      <PillRow>
        <FilterPill
          label={
            describeSelection(subspecialtyOptions, subspecialtyIds) ?? t("filters.subspecialty")
          }
          title={t("filters.subspecialty")}
          options={subspecialtyOptions}
          selected={subspecialtyIds}
          onChange={(selected) => onChange({ ...filters, subspecialtyIds: selected })}
          total={undefined}
        />
        <FilterPill
          label={describeSelection(monthOptions, months) ?? t("filters.month")}
          title={t("filters.monthTitle")}
          options={monthOptions}
          selected={months}
          onChange={(selected) => onChange({ ...filters, months: selected })}
          total={undefined}
        />
        <Pill
          role="checkbox"
          label={t("filters.starred")}
          selected={isStarredOnly}
          onPress={() => onChange({ ...filters, isStarredOnly: !isStarredOnly })}
        />
      </PillRow>
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({ bar: { paddingVertical: space.xs } }));
