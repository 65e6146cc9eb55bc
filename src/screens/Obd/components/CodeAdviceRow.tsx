import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/content/AppText';
import { Icon, type IconName } from '../../../components/content/Icon';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import type { Tone } from '../../../constants/theme';
import type { CodeAdvice } from '../../../services/obd/codes/CodeRange';

const ADVICE_STYLES: Record<CodeAdvice, { icon: IconName; tone: Tone }> = {
  stop: { icon: 'hand-left-outline', tone: 'danger' },
  soon: { icon: 'construct-outline', tone: 'warning' },
  monitor: { icon: 'eye-outline', tone: 'info' },
};

export function CodeAdviceRow({ advice }: { advice: CodeAdvice }) {
  const { t } = useTranslation();
  const { icon, tone } = ADVICE_STYLES[advice];
  return (
    <Row gap="sm">
      <Icon name={icon} size={18} color={tone} />
      <Column flex={1}>
        <AppText variant="label" color={tone}>
          {t(`obd.advice.${advice}`)}
        </AppText>
      </Column>
    </Row>
  );
}
