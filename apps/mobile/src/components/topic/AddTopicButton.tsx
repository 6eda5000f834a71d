import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, Text } from "@/components/primitives";
import { Sheet } from "@/components/shared";
import { useTopicAllowance } from "@/features/topics/useTopicAllowance";

/** Opens the editor, or at the plan's limit says why it can't. */
export function AddTopicButton(): ReactElement {
  const { t } = useTranslation("topics");
  const navigation = useNavigation();
  const allowance = useTopicAllowance();
  const [isExplaining, setExplaining] = useState(false);
  const close = (): void => setExplaining(false);

  function add(): void {
    if (allowance && allowance.used >= allowance.limit) setExplaining(true);
    else navigation.navigate("TopicEditor");
  }

  return (
    <>
      <Button icon="add" label={t("add")} onPress={add} />
      {allowance && (
        <Sheet
          visible={isExplaining}
          title={t("limit.title")}
          footer={<Button label={t("limit.dismiss")} onPress={close} />}
          onClose={close}
        >
          <Text tone="secondary">{t(`limit.${allowance.plan}`, { limit: allowance.limit })}</Text>
        </Sheet>
      )}
    </>
  );
}
