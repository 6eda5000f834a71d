import { type Control, type FieldPath, type FieldValues, useController } from "react-hook-form";
import type { TextInput } from "react-native";

interface TextFieldBinding {
  ref: (input: TextInput | null) => void;
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
  onBlur: () => void;
}

/** The props that tie a `TextField` to a form: the one given, or the `FormProvider` around it. */
export function useTextField<Values extends FieldValues>(
  name: FieldPath<Values>,
  control?: Control<Values>,
): TextFieldBinding {
  const { field, fieldState } = useController({ name, control });
  const { ref, value, onChange, onBlur } = field;
  return { ref, value, error: fieldState.error?.message, onChangeText: onChange, onBlur };
}
