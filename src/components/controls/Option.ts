import type { Tone } from '../../constants/theme';
import type { IconName } from '../content/Icon';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
}

export interface SingleSelectProps<Value> {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
}
