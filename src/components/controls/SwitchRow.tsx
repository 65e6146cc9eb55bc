import { Switch } from 'react-native';
import type { Tone } from '../../constants/theme';
import type { IconName } from '../content/Icon';
import { ListRow } from '../layout/ListRow';
import { useTheme } from '../theme/ThemeContext';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={isOn}
          onValueChange={onChange}
          thumbColor={colors.onBrand}
          trackColor={{ true: colors.positive, false: colors.inputBorder }}
        />
      }
    />
  );
}
