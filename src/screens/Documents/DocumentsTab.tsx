import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { findExpiringDocuments } from '../../../domain/documents/documentStatus';
import { IconCaption } from '../../components/content/IconCaption';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Column } from '../../components/layout/Column';
import { VirtualList } from '../../components/layout/VirtualList';
import { useAccount } from '../../hooks/useAccount';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { sortDescending } from '../../utils/sortDescending';
import { ReminderPermissionBanner } from '../Health/components/ReminderPermissionBanner';
import type { VehicleTabProps } from '../Vehicles/VehicleDetailScreen';
import { DocumentRow } from './components/DocumentRow';

export function DocumentsTab({ overview }: VehicleTabProps) {
  const { t } = useTranslation();
  const refreshRecords = useSyncRefresh();
  const navigation = useNavigation();
  const { isGuest } = useAccount();
  const expiringDocuments = findExpiringDocuments(overview.documents);
  const documents = [
    ...new Set([
      ...expiringDocuments,
      ...sortDescending(overview.documents, document => document.createdAt),
    ]),
  ];

  const footer = (
    <Column gap="md">
      {expiringDocuments.length > 0 && <ReminderPermissionBanner />}
      <IconCaption
        icon="lock-closed-outline"
        text={t(isGuest ? 'documents.guestNotice' : 'documents.privacyNotice')}
      />
    </Column>
  );

  return (
    <VirtualList
      layout="rows"
      items={documents}
      onRefresh={refreshRecords}
      renderItem={document => (
        <DocumentRow
          overview={overview}
          document={document}
          onPress={() => navigation.navigate('DocumentDetail', { documentId: document.id })}
        />
      )}
      emptyState={
        <EmptyState
          icon="document-lock"
          title={t('documents.emptyTitle')}
          message={t('documents.emptyMessage')}
        />
      }
      footer={documents.length > 0 ? footer : undefined}
    />
  );
}
