import { Icon } from '../content/Icon';
import { ListRow } from '../layout/ListRow';
import type { Option } from './Option';
import { Touchable } from './Touchable';

const SELECTION_ICONS = {
  radio: { selected: 'radio-button-on', unselected: 'radio-button-off' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
} as const;

interface OptionRowProps {
  option: Option<unknown>;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress(): void;
}

export function OptionRow({ option, role, isSelected, onPress }: OptionRowProps) {
  const icons = SELECTION_ICONS[role];
  return (
    <Touchable
      role={role}
      aria-label={option.label}
      accessibilityHint={option.description}
      aria-checked={isSelected}
      onPress={onPress}
    >
      <ListRow
        title={option.label}
        subtitle={option.description}
        icon={option.icon}
        tone={option.tone}
        trailing={
          <Icon
            name={isSelected ? icons.selected : icons.unselected}
            size={24}
            color={isSelected ? 'brand' : 'muted'}
          />
        }
      />
    </Touchable>
  );
}
