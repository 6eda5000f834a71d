import { EXPORT_FORMATS, type ExportFormat, hasPlanCapacity } from "@lamella/contract";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { describeError } from "@/api/describeError";
import { isRefusal } from "@/api/errors";
import { OfflineBanner } from "@/components/connection/OfflineBanner";
import { OptionCard } from "@/components/list/OptionCard";
import { Button, Text } from "@/components/primitives";
import { ActionBar, Banner, LargeTitle, ScrollBody, showToast } from "@/components/shared";
import { useMe } from "@/features/account/useMe";
import { useExportPapers } from "@/features/exporting/useExportPapers";
import { usePlanGate, usePlanRefusalHandler } from "@/features/premium/usePlanGate";
import { useIsOnline } from "@/hooks/useIsOnline";

interface ExportFormProps {
  collectionId: string | undefined;
  listName: string;
  paperCount: number;
}

export function ExportForm({ collectionId, listName, paperCount }: ExportFormProps): ReactElement {
  const { t } = useTranslation("exporting");
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const plan = useMe().data?.plan;
  const checkPlanLimit = usePlanGate();
  const handlePlanRefusal = usePlanRefusalHandler();
  const { mutate: exportPapers, isPending, error } = useExportPapers(collectionId);
  const [format, setFormat] = useState<ExportFormat>("ris");

  function startExport(): void {
    if (!checkPlanLimit("exports", 0)) return;
    exportPapers(format, {
      onSuccess: (fileName) => showToast({ message: t("ready", { fileName }) }),
      onError: handlePlanRefusal,
    });
  }

  return (
    <>
      <OfflineBanner message={t("offline")} />
      <ScrollBody>
        <LargeTitle
          title={t("title")}
          subtitle={t("subtitle", { name: listName, count: paperCount })}
        />
        {plan && !hasPlanCapacity(plan, "exports", 0) && (
          <Banner
            inset
            tone="accent"
            icon="ribbon-outline"
            message={t("premiumOnly")}
            action={{
              label: t("seePlans"),
              onPress: () => navigation.navigate("Paywall", { limit: "exports" }),
            }}
          />
        )}
        <OptionCard
          label={t("format")}
          options={EXPORT_FORMATS.map((value) => ({
            value,
            label: t(`formats.${value}.name`),
            description: t(`formats.${value}.description`),
          }))}
          value={format}
          onChange={setFormat}
        />
        <Text variant="small" tone="secondary">
          {t("contents")}
        </Text>
        <Text variant="small" tone="secondary">
          {t("notes")}
        </Text>
      </ScrollBody>
      {error && !isRefusal(error, "plan_limit") && (
        <Banner tone="error" icon="alert-circle-outline" message={describeError(error)} />
      )}
      <ActionBar>
        <Button
          icon="share-outline"
          label={t("action", { format: t(`formats.${format}.name`) })}
          disabled={!isOnline}
          loading={isPending}
          onPress={startExport}
        />
      </ActionBar>
    </>
  );
}
