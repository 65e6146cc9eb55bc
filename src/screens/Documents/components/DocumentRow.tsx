import { useTranslation } from 'react-i18next';
import { getExpiryStatus, isDocumentRenewed } from '../../../../domain/documents/documentStatus';
import type { VehicleDocument } from '../../../../domain/documents/vehicleDocument';
import { Pill } from '../../../components/content/Pill';
import { ListRow } from '../../../components/layout/ListRow';
import { describeRemainingValidity, getDocumentName } from '../../../utils/describeDocument';
import { PendingSyncLabel } from '../../Common/PendingSyncLabel';
import { EXPIRY_STATUS_TONES } from '../../Health/expiryStatusTones';
import type { VehicleTabProps } from '../../Vehicles/VehicleDetailScreen';
import { DOCUMENT_ICONS } from '../documentIcons';

interface DocumentRowProps extends VehicleTabProps {
  document: VehicleDocument;
  onPress?(): void;
}

function ValidityPill({ overview: { documents, today }, document }: DocumentRowProps) {
  const { t } = useTranslation();

  if (!document.expiresOn) {
    return null;
  }
  if (isDocumentRenewed(document, documents)) {
    return <Pill tone="neutral" label={t('documents.renewed')} />;
  }
  const status = getExpiryStatus(document.expiresOn, today);
  return (
    <Pill
      tone={EXPIRY_STATUS_TONES[status]}
      label={
        status === 'valid'
          ? t('documents.valid')
          : describeRemainingValidity(t, document.expiresOn, today)
      }
    />
  );
}

export function DocumentRow({ overview, document, onPress }: DocumentRowProps) {
  const { t } = useTranslation();

  return (
    <ListRow
      icon={DOCUMENT_ICONS[document.type]}
      title={getDocumentName(t, document)}
      subtitle={
        document.expiresOn
          ? t('documents.until', { date: document.expiresOn })
          : t('documents.noExpiry')
      }
      trailing={<ValidityPill overview={overview} document={document} />}
      onPress={onPress}
    >
      <PendingSyncLabel recordId={document.id} />
    </ListRow>
  );
}
