import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../content/AppText';
import { IconCircle } from '../content/IconCircle';
import { Row } from '../layout/Row';
import { Touchable } from './Touchable';

interface PagerProps {
  label: string;
  hasPrevious?: boolean;
  hasNext?: boolean;
  onStep(delta: -1 | 1): void;
}

interface PagerButtonProps {
  direction: 'previous' | 'next';
  isEnabled: boolean;
  onPress(): void;
}

/** Has no double-tap guard, so that several pages can be stepped through quickly. */
function PagerButton({ direction, isEnabled, onPress }: PagerButtonProps) {
  const { t } = useTranslation();
  return (
    <View style={!isEnabled && styles.disabled}>
      <Touchable
        aria-label={t(`common.${direction}`)}
        disabled={!isEnabled}
        onPress={onPress}
        style={styles.button}
      >
        <IconCircle
          icon={direction === 'next' ? 'chevron-forward' : 'chevron-back'}
          tone="neutral"
        />
      </Touchable>
    </View>
  );
}

export function Pager({ label, hasPrevious = true, hasNext = true, onStep }: PagerProps) {
  return (
    <Row justify="space-between">
      <PagerButton direction="previous" isEnabled={hasPrevious} onPress={() => onStep(-1)} />
      <AppText variant="subheading" align="center" aria-live="polite">
        {label}
      </AppText>
      <PagerButton direction="next" isEnabled={hasNext} onPress={() => onStep(1)} />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { padding: 2 }, disabled: { opacity: 0.35 } });
