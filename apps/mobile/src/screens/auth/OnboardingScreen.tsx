import { type ReactElement, useState } from "react";
import { FormProvider, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { RolePicker } from "@/components/account/RolePicker";
import { SubspecialtyPicker } from "@/components/account/SubspecialtyPicker";
import { ExtrasFields } from "@/components/onboarding/ExtrasFields";
import { StepProgress } from "@/components/onboarding/StepProgress";
import { Button } from "@/components/primitives";
import {
  ActionBar,
  Banner,
  Header,
  LargeTitle,
  Screen,
  ScrollBody,
  Wordmark,
} from "@/components/shared";
import { useOnboarding } from "@/features/account/useOnboarding";
import { useSubspecialties } from "@/features/account/useSubspecialties";
import { useTopicSuggestions } from "@/features/topics/useTopicSuggestions";
import { useAndroidBack } from "@/hooks/useAndroidBack";
import { DiscardDialog } from "@/navigation/DiscardDialog";

const STEPS = [
  { name: "role", Fields: RolePicker, fields: ["role"] },
  { name: "subspecialties", Fields: SubspecialtyPicker, fields: ["subspecialties"] },
  { name: "extras", Fields: ExtrasFields, fields: ["name", "query", "subspecialtyId", "orcidId"] },
] as const;

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation("onboarding");
  const { form, isSaving, clear, finish } = useOnboarding();
  const [index, setIndex] = useState(0);
  const [isAskingToSkip, setAskingToSkip] = useState(false);
  // Read ahead, so that the later steps open full.
  useSubspecialties();
  useTopicSuggestions();

  const { name, Fields, fields } = STEPS[index] ?? STEPS[0];
  const isLast = index === STEPS.length - 1;
  const values = useWatch({ control: form.control });
  const isAnswered = fields.some((field) => values[field]?.length);
  const error = form.formState.errors.root?.message;
  const goBack = index > 0 && !isSaving ? () => setIndex(index - 1) : undefined;
  const goOn = isLast ? () => finish() : () => setIndex(index + 1);
  useAndroidBack(goBack);

  function skip(): void {
    setAskingToSkip(false);
    clear(fields);
    goOn();
  }

  return (
    <Screen>
      <Header onBack={goBack} leading={index === 0 && <Wordmark />}>
        <Button
          kind="plain"
          label={t("skip")}
          disabled={isSaving}
          onPress={isLast && isAnswered ? () => setAskingToSkip(true) : skip}
        />
      </Header>
      <FormProvider {...form}>
        <ScrollBody key={name}>
          <StepProgress step={index + 1} total={STEPS.length} />
          <LargeTitle title={t(`${name}.title`)} subtitle={t(`${name}.subtitle`)} />
          <Fields />
        </ScrollBody>
      </FormProvider>
      {isLast && error !== undefined && (
        <Banner tone="error" icon="alert-circle-outline" message={error} />
      )}
      <ActionBar>
        <Button
          label={t(isLast ? "finish" : "continue")}
          disabled={!isLast && !isAnswered}
          loading={isSaving}
          onPress={goOn}
        />
      </ActionBar>
      <DiscardDialog
        visible={isAskingToSkip}
        onKeep={() => setAskingToSkip(false)}
        onDiscard={skip}
      />
    </Screen>
  );
}
