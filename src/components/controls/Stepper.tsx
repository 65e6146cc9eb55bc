import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../content/AppText';
import { IconCircle } from '../content/IconCircle';
import { Row } from '../layout/Row';
import { Touchable } from './Touchable';

interface StepperProps {
  /** What is being counted, for the buttons' accessibility labels. */
  name: string;
  valueText: string;
  canDecrement: boolean;
  onStep(delta: 1 | -1): void;
}

export function Stepper({ name, valueText, canDecrement, onStep }: StepperProps) {
  const { t } = useTranslation();
  return (
    <Row gap="sm">
      <Touchable
        aria-label={t('common.decrease', { name })}
        disabled={!canDecrement}
        onPress={() => onStep(-1)}
        style={styles.touchTarget}
      >
        <IconCircle icon="remove" tone="neutral" />
      </Touchable>
      <AppText variant="heading">{valueText}</AppText>
      <Touchable
        aria-label={t('common.increase', { name })}
        onPress={() => onStep(1)}
        style={styles.touchTarget}
      >
        <IconCircle icon="add" />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({ touchTarget: { padding: 2 } });
