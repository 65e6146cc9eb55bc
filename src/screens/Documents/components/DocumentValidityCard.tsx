import { useTranslation } from 'react-i18next';
import type { VehicleDocument } from '../../../../domain/documents/vehicleDocument';
import { CardHeading } from '../../../components/content/CardHeading';
import { IconCaption } from '../../../components/content/IconCaption';
import { Card } from '../../../components/layout/Card';
import { Divider } from '../../../components/layout/Divider';
import { PendingSyncLabel } from '../../Common/PendingSyncLabel';
import type { VehicleTabProps } from '../../Vehicles/VehicleDetailScreen';
import { describeValidity } from '../describeValidity';
import { DOCUMENT_ICONS } from '../documentIcons';

interface DocumentValidityCardProps extends VehicleTabProps {
  document: VehicleDocument;
}

export function DocumentValidityCard({ overview, document }: DocumentValidityCardProps) {
  const { expiresOn } = document;
  const { t } = useTranslation();
  const validity = describeValidity(t, overview, document);
  const hasReminders = expiresOn !== null && expiresOn > overview.today && !validity?.isRenewed;

  return (
    <Card>
      <CardHeading
        size="large"
        icon={DOCUMENT_ICONS[document.type]}
        tone={validity?.tone ?? 'neutral'}
        title={validity?.label ?? t('documents.noExpiry')}
        subtitle={expiresOn ? t('documents.until', { date: expiresOn }) : undefined}
      >
        <PendingSyncLabel recordId={document.id} />
      </CardHeading>
      {hasReminders && (
        <>
          <Divider />
          <IconCaption icon="alarm-outline" text={t('documents.expiryHint')} />
        </>
      )}
    </Card>
  );
}
