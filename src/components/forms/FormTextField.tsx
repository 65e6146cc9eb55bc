import {
  useController,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  form: UseFormReturn<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** The field that the keyboard's return key focuses. */
  nextName?: FieldPath<Values>;
}

export function FormTextField<Values extends FieldValues, Output>({
  form,
  name,
  nextName,
  ...fieldProps
}: FormTextFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control: form.control, name });
  const nextFieldProps: TextInputProps | undefined = nextName && {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextName),
  };

  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      errorMessage={fieldState.error?.message}
      {...nextFieldProps}
      {...fieldProps}
    />
  );
}
