import { zodResolver } from "@hookform/resolvers/zod";
import { userChangesSchema } from "@lamella/contract";
import type { ReactElement } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { describeError } from "@/api/describeError";
import { RolePicker } from "@/components/account/RolePicker";
import { SubspecialtyPicker } from "@/components/account/SubspecialtyPicker";
import { OfflineBanner } from "@/components/connection/OfflineBanner";
import { Button } from "@/components/primitives";
import {
  ActionBar,
  Banner,
  Header,
  LargeTitle,
  Screen,
  ScrollBody,
  SectionLabel,
} from "@/components/shared";
import { useMe } from "@/features/account/useMe";
import { useUpdateMe } from "@/features/account/useUpdateMe";
import { EditorExit } from "@/navigation/EditorExit";
import { useBack } from "@/navigation/useBack";

export function InterestsScreen(): ReactElement {
  const { t } = useTranslation("you");
  const back = useBack();
  const { data: user, error: loadError } = useMe();
  const updateMe = useUpdateMe();
  const form = useForm({
    resolver: zodResolver(userChangesSchema),
    values: { role: user?.role ?? null, subspecialties: user?.subspecialties ?? [] },
    resetOptions: { keepDirtyValues: true },
  });
  const error = user ? updateMe.error : loadError;
  const save = form.handleSubmit((changes) => updateMe.mutate(changes));

  return (
    <Screen>
      <Header {...back} />
      <OfflineBanner message={t("interests.offline")} />
      <FormProvider {...form}>
        <ScrollBody>
          <LargeTitle title={t("interests.title")} />
          <SectionLabel label={t("interests.role")} />
          <RolePicker />
          <SectionLabel label={t("interests.subspecialties")} />
          <SubspecialtyPicker />
        </ScrollBody>
      </FormProvider>
      {error && <Banner tone="error" icon="alert-circle-outline" message={describeError(error)} />}
      <ActionBar>
        <Button
          label={t("interests.save")}
          disabled={!user}
          loading={updateMe.isPending}
          onPress={() => save()}
        />
      </ActionBar>
      <EditorExit hasChanges={form.formState.isDirty} isSaved={updateMe.isSuccess} />
    </Screen>
  );
}
