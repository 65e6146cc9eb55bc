import { ScrollRow } from '../layout/ScrollRow';
import { Chip } from './Chip';
import type { SingleSelectProps } from './Option';

interface ChipRowProps<Value> extends SingleSelectProps<Value> {
  parentPadding?: 'gutter' | 'lg';
}

/** Single-choice chips that scroll sideways. */
export function ChipRow<Value extends string | number>({
  options,
  value,
  onChange,
  parentPadding,
}: ChipRowProps<Value>) {
  return (
    <ScrollRow parentPadding={parentPadding}>
      {options.map(option => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollRow>
  );
}
