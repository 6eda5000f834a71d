import { zodResolver } from "@hookform/resolvers/zod";
import { codeRequestSchema } from "@lamella/contract";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { showFormError } from "@/api/showFormError";
import { PasskeySignInButton } from "@/components/passkeys/PasskeySignInButton";
import { Button, Text, TextField } from "@/components/primitives";
import { Banner, Header, LargeTitle, ScrollBody, Wordmark } from "@/components/shared";
import { useSendCode } from "@/features/auth/authActions";
import { useTextField } from "@/hooks/useTextField";
import { useSessionStore } from "@/stores/sessionStore";
import { themedStyles } from "@/theme";

import { EvidenceRings } from "./EvidenceRings";
import { SignInNotice } from "./SignInNotice";

interface EmailStepProps {
  email: string;
  onSent: (email: string) => void;
}

export function EmailStep({ email, onSent }: EmailStepProps): ReactElement {
  const { t } = useTranslation("auth");
  const styles = useStyles();
  const hasLapsed = useSessionStore((state) => state.hasLapsed);
  const sendCode = useSendCode();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email },
  });
  const emailField = useTextField("email", control);

  const submit = handleSubmit((values) => {
    if (sendCode.isPending) return;
    sendCode.mutate(values.email, {
      onSuccess: () => onSent(values.email),
      onError: (error) => showFormError(setError, error, ["email"]),
    });
  });

  return (
    <>
      <Header leading={<Wordmark />} />
      <ScrollBody contentContainerStyle={styles.body}>
        <EvidenceRings />
        <LargeTitle title={t("headline")} subtitle={t("pitch")} />
        <TextField
          {...emailField}
          label={t("email.label")}
          placeholder={t("email.placeholder")}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={() => submit()}
        />
        <SignInNotice error={formState.errors.root?.message}>
          {hasLapsed && <Banner inset tone="accent" icon="time-outline" message={t("lapsed")} />}
        </SignInNotice>
        <Button label={t("email.submit")} loading={sendCode.isPending} onPress={() => submit()} />
        <Text variant="meta" tone="quiet" centered>
          {t("email.note")}
        </Text>
        <PasskeySignInButton />
      </ScrollBody>
    </>
  );
}

const useStyles = themedStyles(() => ({ body: { justifyContent: "center" } }));
