import { useTranslation } from 'react-i18next';
import { translateError } from '../../i18n/translateError';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): unknown }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="warning-outline"
      tone="danger"
      title={t('common.loadFailedTitle')}
      message={translateError(t, error)}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
