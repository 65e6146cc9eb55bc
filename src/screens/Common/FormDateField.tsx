import {
  useController,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { getKigaliDate, toKigaliMoment } from '../../../domain/time/kigaliTime';
import type { FieldFrameProps } from '../../components/forms/FieldFrame';
import { usePlatform } from '../../hooks/useServices';
import { DateField } from './DateField';

interface FormDateFieldProps<Values extends FieldValues, Output> extends FieldFrameProps {
  form: UseFormReturn<Values, unknown, Output>;
  /** A field that holds a YYYY-MM-DD date, or null. */
  name: FieldPath<Values>;
  placeholder?: string;
  canBeFuture?: boolean;
}

export function FormDateField<Values extends FieldValues, Output>({
  form,
  name,
  canBeFuture,
  ...fieldProps
}: FormDateFieldProps<Values, Output>) {
  const { getCurrentTime } = usePlatform();
  const { field, fieldState } = useController({ control: form.control, name });

  return (
    <DateField
      {...fieldProps}
      value={field.value ? toKigaliMoment(field.value).valueOf() : null}
      maximumValue={canBeFuture ? undefined : getCurrentTime()}
      errorMessage={fieldState.error?.message}
      onChange={timestamp => field.onChange(getKigaliDate(timestamp))}
    />
  );
}
