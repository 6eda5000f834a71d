import { zodResolver } from "@hookform/resolvers/zod";
import { codeSignInSchema, SIGN_IN_CODE_MINUTES, signInCodeSchema } from "@lamella/contract";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { showFormError } from "@/api/showFormError";
import { PasskeySignInButton } from "@/components/passkeys/PasskeySignInButton";
import { Button, Text, TextField } from "@/components/primitives";
import { Banner, Header, LargeTitle, ScrollBody, Wordmark } from "@/components/shared";
import { useSendCode, useVerifyCode } from "@/features/auth/authActions";
import { useAndroidBack } from "@/hooks/useAndroidBack";
import { useCountdown } from "@/hooks/useCountdown";
import { useTextField } from "@/hooks/useTextField";
import { themedStyles } from "@/theme";

import { SignInNotice } from "./SignInNotice";

const RESEND_WAIT_SECONDS = 30;

interface CodeStepProps {
  email: string;
  onChangeAddress: () => void;
}

export function CodeStep({ email, onChangeAddress }: CodeStepProps): ReactElement {
  const { t } = useTranslation("auth");
  const styles = useStyles();
  const verifyCode = useVerifyCode();
  const sendCode = useSendCode();
  const { secondsLeft, restart } = useCountdown(RESEND_WAIT_SECONDS);
  const { control, formState, handleSubmit, reset, setError } = useForm({
    resolver: zodResolver(codeSignInSchema),
    defaultValues: { email, code: "" },
    reValidateMode: "onSubmit",
  });
  const codeField = useTextField("code", control);
  useAndroidBack(onChangeAddress);

  const onError = (error: Error): void => showFormError(setError, error, ["code"]);
  const submit = handleSubmit((values) => {
    if (!verifyCode.isPending) verifyCode.mutate(values, { onError });
  });

  function changeCode(text: string): void {
    codeField.onChangeText(text);
    if (signInCodeSchema.safeParse(text).success) void submit();
  }

  function resend(): void {
    reset();
    sendCode.mutate(email, { onSuccess: restart, onError });
  }

  return (
    <>
      <Header leading={<Wordmark />} />
      <ScrollBody>
        <View style={styles.intro}>
          <LargeTitle title={t("code.title")} subtitle={t("code.sentTo")} />
          <Text variant="bodyStrong">{email}</Text>
        </View>
        <TextField
          {...codeField}
          autoFocus
          label={t("code.label")}
          hint={t("code.hint", { minutes: SIGN_IN_CODE_MINUTES })}
          inputMode="numeric"
          autoComplete="one-time-code"
          style={styles.code}
          onChangeText={changeCode}
          onSubmitEditing={() => submit()}
        />
        <SignInNotice error={formState.errors.root?.message}>
          {sendCode.isSuccess && (
            <Banner inset tone="accent" icon="mail-outline" message={t("code.resent")} />
          )}
        </SignInNotice>
        <Button label={t("code.submit")} loading={verifyCode.isPending} onPress={() => submit()} />
        <View style={styles.help}>
          <Text variant="small" tone="quiet" centered>
            {t("code.missing")}
          </Text>
          <Button
            kind="plain"
            label={
              secondsLeft > 0 ? t("code.resendIn", { seconds: secondsLeft }) : t("code.resend")
            }
            disabled={secondsLeft > 0}
            loading={sendCode.isPending}
            onPress={resend}
          />
          <Button kind="plain" label={t("code.changeAddress")} onPress={onChangeAddress} />
          <PasskeySignInButton />
        </View>
      </ScrollBody>
    </>
  );
}

const useStyles = themedStyles(({ space, typography }) => ({
  intro: { marginTop: space.xxl, marginBottom: space.sm },
  code: {
    fontFamily: typography.figure.fontFamily,
    fontSize: typography.figure.fontSize,
    letterSpacing: space.sm,
    textAlign: "center",
  },
  help: { gap: space.xxs, marginTop: space.sm },
}));
