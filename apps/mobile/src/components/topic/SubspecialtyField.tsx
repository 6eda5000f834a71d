import type { Topic } from "@lamella/contract";
import { type ReactElement, useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { OptionList, SelectField, Sheet } from "@/components/shared";
import { useSubspecialties } from "@/features/account/useSubspecialties";

export function SubspecialtyField(): ReactElement {
  const { t } = useTranslation("topics");
  const subspecialties = useSubspecialties().data ?? [];
  const { value, onChange } = useController<Topic, "subspecialtyId">({
    name: "subspecialtyId",
  }).field;
  const [isOpen, setOpen] = useState(false);
  const none = { value: null, label: t("editor.noSubspecialty") };
  const options = [none, ...subspecialties.map(({ id, name }) => ({ value: id, label: name }))];

  function open(): void {
    Keyboard.dismiss();
    setOpen(true);
  }

  function choose(id: string | null): void {
    onChange(id);
    setOpen(false);
  }

  return (
    <>
      <SelectField
        label={t("editor.subspecialty")}
        value={(options.find((option) => option.value === value) ?? none).label}
        onPress={open}
      />
      <Sheet visible={isOpen} title={t("editor.subspecialty")} onClose={() => setOpen(false)}>
        <OptionList options={options} selected={[value]} onSelect={choose} />
      </Sheet>
    </>
  );
}
