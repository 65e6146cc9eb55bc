import { useTranslation } from 'react-i18next';
import type { IconName } from '../../../components/content/Icon';
import { IconCaption } from '../../../components/content/IconCaption';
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
  return <IconCaption icon={icon} color={tone} text={t(`obd.advice.${advice}`)} />;
}
