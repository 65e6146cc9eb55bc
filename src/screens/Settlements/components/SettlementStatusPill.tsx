import { useTranslation } from 'react-i18next';
import type { Settlement } from '../../../../domain/earnings/settlement';
import { Pill } from '../../../components/content/Pill';

export function SettlementStatusPill({ settlement: { status } }: { settlement: Settlement }) {
  const { t } = useTranslation();
  return (
    <Pill
      tone={status === 'paid' ? 'success' : 'warning'}
      label={t(`earnings.statuses.${status}`)}
    />
  );
}
