import { zodResolver } from "@hookform/resolvers/zod";
import { orcidSchema } from "@lamella/contract";
import type { ReactElement } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { z } from "zod";

import { showFormError } from "@/api/showFormError";
import { Button, Text } from "@/components/primitives";
import { InlineError } from "@/components/shared";
import { useUpdateMe } from "@/features/account/useUpdateMe";
import { themedStyles } from "@/theme";

import { OrcidField } from "./OrcidField";

const linkSchema = z.object({ orcidId: orcidSchema });

export function LinkOrcidForm(): ReactElement {
  const { t } = useTranslation("profile");
  const styles = useStyles();
  const updateMe = useUpdateMe();
  const form = useForm({ resolver: zodResolver(linkSchema), defaultValues: { orcidId: "" } });
  const formError = form.formState.errors.root?.message;
  const submitForm = form.handleSubmit((changes) =>
    updateMe.mutate(changes, {
      onError: (error) => showFormError(form.setError, error, ["orcidId"]),
    }),
  );

  return (
    <View style={styles.form}>
      <View style={styles.introduction}>
        <Text variant="bodyStrong">{t("link.title")}</Text>
        <Text variant="small" tone="secondary">
          {t("link.message")}
        </Text>
      </View>
      <FormProvider {...form}>
        <OrcidField onSubmit={() => submitForm()} />
      </FormProvider>
      {formError !== undefined && <InlineError message={formError} />}
      <Button
        icon="link-outline"
        label={t("link.action")}
        loading={updateMe.isPending}
        onPress={() => submitForm()}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors, size, space }) => ({
  form: {
    gap: space.md,
    paddingTop: space.lg,
    borderTopWidth: size.hairline,
    borderColor: colors.hairline,
  },
  introduction: { gap: space.xs },
}));
