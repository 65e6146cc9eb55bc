import { useTranslation } from 'react-i18next';
import type { PlannedStop } from '../../../../domain/delivery/planRoute';
import { AppText } from '../../../components/content/AppText';
import { Button } from '../../../components/controls/Button';
import { Banner } from '../../../components/feedback/Banner';
import { FieldRow } from '../../../components/forms/FieldRow';
import { Column } from '../../../components/layout/Column';
import { useDialer } from '../../../hooks/useDialer';
import { useDirections } from '../../../hooks/useDirections';
import { useFormatters } from '../../../hooks/useFormatters';
import { PendingSyncLabel } from '../../Common/PendingSyncLabel';
import { describeStop } from '../describeStop';

export function StopDetails({ stop }: { stop: PlannedStop }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const dialPhone = useDialer();
  const openDirections = useDirections();
  const { label, landmark, phone, trip } = stop;

  return (
    <>
      <Column>
        <AppText variant="label" color="brand">
          {describeStop(t, formatters, stop)}
        </AppText>
        <AppText variant="heading" aria-live="polite">
          {label}
        </AppText>
        {Boolean(landmark) && <AppText color="muted">{landmark}</AppText>}
        <PendingSyncLabel recordId={trip.id} />
      </Column>
      <FieldRow>
        <Button
          variant="secondary"
          icon="navigate-outline"
          label={t('delivery.navigate')}
          onPress={() => openDirections(stop)}
        />
        {phone !== null && (
          <Button
            variant="secondary"
            icon="call-outline"
            label={t('common.call')}
            onPress={() => dialPhone(phone)}
          />
        )}
      </FieldRow>
      {trip.note !== '' && <Banner tone="info" icon="chatbox-outline" message={trip.note} />}
    </>
  );
}
