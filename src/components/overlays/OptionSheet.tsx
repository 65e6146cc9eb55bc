import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Option, SingleSelectProps } from '../controls/Option';
import { OptionRow } from '../controls/OptionRow';
import { Sheet } from './Sheet';

interface OptionSheetProps<Value> extends SingleSelectProps<Value> {
  title: string;
  footer?: ReactNode;
  onClose(): void;
}

export function OptionSheet<Value extends string | number>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>) {
  function selectOption(option: Option<Value>) {
    sheetProps.onClose();
    onChange(option.value);
  }

  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup">
        {options.map(option => (
          <OptionRow
            key={option.value}
            role="radio"
            option={option}
            isSelected={option.value === value}
            onPress={() => selectOption(option)}
          />
        ))}
      </View>
    </Sheet>
  );
}
