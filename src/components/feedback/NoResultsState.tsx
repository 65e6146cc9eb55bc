import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

export function NoResultsState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title={t('common.noResultsTitle')}
      message={t('common.noResultsMessage')}
    />
  );
}
