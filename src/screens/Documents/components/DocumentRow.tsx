import { useTranslation } from 'react-i18next';
import type { VehicleDocument } from '../../../../domain/documents/vehicleDocument';
import { AppText } from '../../../components/content/AppText';
import { Pill } from '../../../components/content/Pill';
import { ListRow } from '../../../components/layout/ListRow';
import { Row } from '../../../components/layout/Row';
import { getDocumentName } from '../../../utils/describeDocument';
import { PendingSyncLabel } from '../../Common/PendingSyncLabel';
import type { VehicleTabProps } from '../../Vehicles/VehicleDetailScreen';
import { describeValidity } from '../describeValidity';
import { DOCUMENT_ICONS } from '../documentIcons';

interface DocumentRowProps extends VehicleTabProps {
  document: VehicleDocument;
  onPress(): void;
}

export function DocumentRow({ overview, document, onPress }: DocumentRowProps) {
  const { t } = useTranslation();
  const validity = describeValidity(t, overview, document);

  return (
    <ListRow
      icon={DOCUMENT_ICONS[document.type]}
      tone={validity?.isRenewed ? 'neutral' : 'brand'}
      title={getDocumentName(t, document)}
      onPress={onPress}
    >
      <Row gap="sm" canWrap>
        {validity && <Pill tone={validity.tone} label={validity.label} />}
        <AppText variant="caption" color="muted">
          {document.expiresOn
            ? t('documents.until', { date: document.expiresOn })
            : t('documents.noExpiry')}
        </AppText>
      </Row>
      <PendingSyncLabel recordId={document.id} />
    </ListRow>
  );
}
