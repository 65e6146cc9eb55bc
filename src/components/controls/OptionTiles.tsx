import { View } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { AppText } from '../content/AppText';
import { Icon } from '../content/Icon';
import { Row } from '../layout/Row';
import { createStyles } from '../theme/createStyles';
import type { SingleSelectProps } from './Option';
import { Touchable } from './Touchable';

/** A single choice among a few options with icons, two to a row. */
export function OptionTiles<Value extends string>({
  options,
  value,
  onChange,
}: SingleSelectProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.grid}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tile, isSelected && styles.selectedTile]}
          >
            <Row justify="space-between">
              {option.icon && (
                <Icon name={option.icon} size={22} color={isSelected ? 'brand' : 'muted'} />
              )}
              {isSelected && <Icon name="checkmark-circle" color="brand" />}
            </Row>
            <AppText variant="bodyStrong" color={isSelected ? 'brand' : 'text'}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedTile: { borderColor: tones.brand.text, backgroundColor: tones.brand.fill },
}));
