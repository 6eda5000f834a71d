import { type IsoDate, oldestWeekStart, shiftDate } from "@lamella/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/primitives";
import { EmptyState, ScrollBody } from "@/components/shared";

interface EmptyWeekProps {
  week: IsoDate;
  onChangeWeek: (week: IsoDate) => void;
}

export function EmptyWeek({ week, onChangeWeek }: EmptyWeekProps): ReactElement {
  const { t } = useTranslation("matrix");
  return (
    <ScrollBody>
      <EmptyState picture="waiting" title={t("empty.title")} message={t("empty.message")}>
        {week > oldestWeekStart(new Date()) && (
          <Button
            kind="secondary"
            label={t("empty.action")}
            onPress={() => onChangeWeek(shiftDate(week, -7))}
          />
        )}
      </EmptyState>
    </ScrollBody>
  );
}
