import { type ReactElement, useState } from "react";

import { CodeStep } from "@/components/account/CodeStep";
import { EmailStep } from "@/components/account/EmailStep";
import { Screen } from "@/components/shared";
import { PendingShareBanner } from "@/components/sharing/PendingShareBanner";

export function SignInScreen(): ReactElement {
  const [{ email, isCodeSent }, setProgress] = useState({ email: "", isCodeSent: false });
  return (
    <Screen>
      <PendingShareBanner />
      {isCodeSent ? (
        <CodeStep email={email} onChangeAddress={() => setProgress({ email, isCodeSent: false })} />
      ) : (
        <EmailStep email={email} onSent={(to) => setProgress({ email: to, isCodeSent: true })} />
      )}
    </Screen>
  );
}
