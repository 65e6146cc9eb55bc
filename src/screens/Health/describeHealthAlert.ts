import type { TFunction } from 'i18next';
import type { Language } from '../../../domain/account/profile';
import type { ServiceStatus } from '../../../domain/health/calculateServiceStatus';
import type { HealthAlert } from '../../../domain/health/deriveHealthAlerts';
import type { IconName } from '../../components/content/Icon';
import type { Tone } from '../../constants/theme';
import { describeDocumentExpiry } from '../../utils/describeDocument';
import { DOCUMENT_ICONS } from '../Documents/documentIcons';
import { describeTroubleCode } from '../Obd/describeTroubleCode';

function describeServiceAlert(
  t: TFunction,
  { status, nearestLimit, remainingKm, dueDate }: ServiceStatus,
): string {
  if (status === 'overdue') {
    return t('health.reminders.service_due');
  }
  return nearestLimit === 'distance'
    ? t('health.serviceDueIn', { distanceKm: remainingKm })
    : t('health.serviceDueOn', { date: dueDate });
}

export function describeHealthAlert(
  t: TFunction,
  language: Language,
  alert: HealthAlert,
): { icon: IconName; tone: Tone; title: string } {
  const tone = alert.isOverdue ? 'danger' : 'warning';

  switch (alert.kind) {
    case 'service_due':
      return { tone, icon: 'build-outline', title: describeServiceAlert(t, alert.service) };
    case 'document_expiry':
      return {
        tone,
        icon: DOCUMENT_ICONS[alert.document.type],
        title: describeDocumentExpiry(t, alert.document, alert.isOverdue),
      };
    case 'fault_code': {
      const { summary, advice } = describeTroubleCode(t, language, alert.record.code ?? '');
      return { tone: advice === 'stop' ? 'danger' : tone, icon: 'pulse-outline', title: summary };
    }
    case 'problem':
      return { tone, icon: 'warning-outline', title: alert.record.description };
  }
}
