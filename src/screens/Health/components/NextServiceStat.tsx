import { useTranslation } from 'react-i18next';
import type { ServiceStatus } from '../../../../domain/health/calculateServiceStatus';
import { Stat } from '../../../components/content/Stat';
import { useFormatters } from '../../../hooks/useFormatters';
import { getExpiryTextColor } from '../expiryStatusTones';

interface NextServiceStatProps {
  service: ServiceStatus;
  size?: 'title';
}

export function NextServiceStat({ service, size }: NextServiceStatProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const dueText =
    service.nearestLimit === 'distance'
      ? t('health.inDistance', { distanceKm: service.remainingKm })
      : formatDate(service.dueDate);

  return (
    <Stat
      size={size}
      label={t('health.nextService')}
      value={service.status === 'overdue' ? t('health.statuses.overdue') : dueText}
      color={getExpiryTextColor(service.status)}
    />
  );
}
