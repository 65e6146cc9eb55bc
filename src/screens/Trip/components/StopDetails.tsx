import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { PlannedStop } from '../../../../domain/delivery/planRoute';
import type { Position } from '../../../../domain/records/fieldSchemas';
import { AppText } from '../../../components/content/AppText';
import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { Banner } from '../../../components/feedback/Banner';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { useToast } from '../../../components/overlays/ToastProvider';
import { useDialer } from '../../../hooks/useDialer';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePlatform } from '../../../hooks/useServices';
import { PendingSyncLabel } from '../../Common/PendingSyncLabel';
import { MessageButton } from '../../Messages/components/MessageButton';
import { describeStop } from '../describeStop';

function buildNavigationUrl({ lat, lng }: Position): string {
  const coordinates = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  return Platform.OS === 'ios'
    ? `maps://?daddr=${coordinates}`
    : `geo:${coordinates}?q=${coordinates}`;
}

export function StopDetails({ stop }: { stop: PlannedStop }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { sharing } = usePlatform();
  const showToast = useToast();
  const dialPhone = useDialer();
  const { label, landmark, phone, trip } = stop;

  return (
    <>
      <Column>
        <AppText variant="caption" color="muted">
          {describeStop(t, formatters, stop)}
        </AppText>
        <AppText variant="heading" aria-live="polite">
          {label}
        </AppText>
        {Boolean(landmark) && <AppText>{landmark}</AppText>}
        <PendingSyncLabel recordId={trip.id} />
      </Column>
      <Row gap="sm">
        <Column flex={1}>
          <Button
            variant="secondary"
            icon="navigate-outline"
            label={t('delivery.navigate')}
            onPress={() =>
              sharing
                .openUrl(buildNavigationUrl(stop))
                .catch(() => showToast(t('delivery.noNavigationApp')))
            }
          />
        </Column>
        {phone !== null && (
          <IconButton
            icon="call-outline"
            tone="brand"
            accessibilityLabel={t('common.callName', { name: label })}
            onPress={() => dialPhone(phone)}
          />
        )}
        <MessageButton subject={{ orderId: trip.orderId }} tone="brand" />
      </Row>
      {trip.note !== '' && <Banner tone="info" icon="chatbox-outline" message={trip.note} />}
    </>
  );
}
