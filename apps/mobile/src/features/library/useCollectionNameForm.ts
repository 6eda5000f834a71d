import { zodResolver } from "@hookform/resolvers/zod";
import { collectionNameSchema } from "@lamella/contract";
import { type Control, useForm } from "react-hook-form";
import { z } from "zod";

const formSchema = z.object({ name: collectionNameSchema });

export interface CollectionNameForm {
  control: Control<z.infer<typeof formSchema>>;
  isSubmitting: boolean;
  submitForm: () => void;
}

/** `onSubmit` resolves to whether the name was stored. Until then the draft is kept. */
export function useCollectionNameForm(
  onSubmit: (name: string) => Promise<boolean>,
  initialName = "",
): CollectionNameForm {
  const form = useForm({ resolver: zodResolver(formSchema), values: { name: initialName } });
  const { isSubmitting } = form.formState;

  const validateAndSubmit = form.handleSubmit(async ({ name }) => {
    const isStored = await onSubmit(name);
    if (isStored && !initialName) form.reset();
  });

  function submitForm(): void {
    if (!isSubmitting) void validateAndSubmit();
  }

  return { control: form.control, isSubmitting, submitForm };
}
