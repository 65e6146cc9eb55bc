import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { AppText } from '../../../components/content/AppText';
import { CardHeading } from '../../../components/content/CardHeading';
import { Icon } from '../../../components/content/Icon';
import { ProgressBar } from '../../../components/content/ProgressBar';
import { Card } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { useTheme } from '../../../components/theme/ThemeContext';
import { SCAN_STEPS, type ScanStep } from '../../../services/obd/scannerState';

const CLEARING_STEPS: ScanStep[] = ['adapter', 'vehicle', 'clearing', 'codes', 'details'];

export function ScanProgress({ step }: { step: ScanStep }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const steps: readonly ScanStep[] = step === 'clearing' ? CLEARING_STEPS : SCAN_STEPS;
  const currentIndex = steps.indexOf(step);

  function renderMarker(index: number) {
    if (index === currentIndex) {
      return <ActivityIndicator color={colors.brand} aria-hidden />;
    }
    return index < currentIndex ? (
      <Icon name="checkmark-circle" size={20} color="success" />
    ) : (
      <Icon name="ellipse-outline" size={20} color="muted" />
    );
  }

  return (
    <Card>
      <CardHeading
        size="large"
        icon="pulse"
        tone="gradient"
        title={t('obd.scanning')}
        subtitle={t('common.stepOfTotal', { step: currentIndex + 1, total: steps.length })}
      />
      <ProgressBar
        fraction={(currentIndex + 0.5) / steps.length}
        accessibilityLabel={t(`obd.steps.${step}`)}
      />
      {steps.map((name, index) => (
        <Row key={name}>
          {renderMarker(index)}
          <Column flex={1}>
            <AppText
              variant={index === currentIndex ? 'bodyStrong' : 'body'}
              color={index > currentIndex ? 'muted' : 'text'}
            >
              {t(`obd.steps.${name}`)}
            </AppText>
          </Column>
        </Row>
      ))}
      <AppText variant="caption" color="muted">
        {t('obd.scanningHint')}
      </AppText>
    </Card>
  );
}
