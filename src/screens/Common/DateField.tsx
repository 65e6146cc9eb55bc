import { useState } from 'react';
import type { FieldFrameProps } from '../../components/forms/FieldFrame';
import { SelectField } from '../../components/forms/SelectField';
import { useFormatters } from '../../hooks/useFormatters';
import { usePlatform } from '../../hooks/useServices';
import type { DatePickerProps } from '../../platform/views';

interface DateFieldProps
  extends FieldFrameProps, Pick<DatePickerProps, 'minimumValue' | 'maximumValue'> {
  mode?: DatePickerProps['mode'];
  /** Epoch milliseconds. Convert a date with toKigaliMoment and getKigaliDate. */
  value: number | null;
  placeholder?: string;
  onChange(value: number): void;
}

export function DateField({
  mode = 'date',
  value,
  minimumValue,
  maximumValue,
  onChange,
  ...fieldProps
}: DateFieldProps) {
  const { DatePicker, getCurrentTime } = usePlatform();
  const { formatDay, formatTime } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const formatValue = mode === 'date' ? formatDay : formatTime;

  function confirmValue(selectedValue: number) {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <SelectField
        {...fieldProps}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        valueText={value === null ? null : formatValue(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          mode={mode}
          title={fieldProps.label}
          value={value ?? getCurrentTime()}
          minimumValue={minimumValue}
          maximumValue={maximumValue}
          onConfirm={confirmValue}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
