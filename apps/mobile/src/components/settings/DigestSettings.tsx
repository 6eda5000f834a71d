import { format } from "date-fns/format";
import { setDay } from "date-fns/setDay";
import { setHours } from "date-fns/setHours";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useDigestSchedule } from "@/features/settings/useDigestSchedule";

import { SelectRow } from "./SelectRow";
import { SettingsSection } from "./SettingsSection";

/** Midnight of a day without a daylight saving transition. It is used only to format labels. */
const REFERENCE_DATE = new Date(2024, 0, 10);

const DAY_OPTIONS = [1, 2, 3, 4, 5, 6, 0].map((day) => ({
  value: day,
  label: format(setDay(REFERENCE_DATE, day), "EEEE"),
}));

const HOUR_OPTIONS = Array.from({ length: 24 }, (_, hour) => ({
  value: hour,
  label: format(setHours(REFERENCE_DATE, hour), "p"),
}));

export function DigestSettings(): ReactElement {
  const { t } = useTranslation("settings");
  const [schedule, saveSchedule] = useDigestSchedule();
  return (
    <SettingsSection title={t("digest.title")} footer={t("digest.footer")}>
      <SelectRow
        icon="calendar-outline"
        label={t("digest.day")}
        sheetTitle={t("digest.dayTitle")}
        options={DAY_OPTIONS}
        value={schedule.day}
        onChange={(day) => void saveSchedule({ ...schedule, day })}
      />
      <SelectRow
        icon="time-outline"
        label={t("digest.time")}
        sheetTitle={t("digest.timeTitle")}
        options={HOUR_OPTIONS}
        value={schedule.hour}
        onChange={(hour) => void saveSchedule({ ...schedule, hour })}
      />
    </SettingsSection>
  );
}
