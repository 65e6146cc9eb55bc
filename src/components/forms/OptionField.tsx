import { useState } from 'react';
import type { SingleSelectProps } from '../controls/Option';
import { OptionSheet } from '../overlays/OptionSheet';
import type { FieldFrameProps } from './FieldFrame';
import { SelectField } from './SelectField';

/** A field whose value is selected in a sheet. */
export function OptionField<Value extends string | number>({
  options,
  value,
  onChange,
  ...frameProps
}: SingleSelectProps<Value> & FieldFrameProps) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);

  return (
    <>
      <SelectField
        {...frameProps}
        valueText={selectedOption?.label ?? null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={frameProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
