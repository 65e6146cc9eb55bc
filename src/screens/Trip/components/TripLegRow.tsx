import type { TripStop } from '../../../../domain/delivery/trip';
import { AppText } from '../../../components/content/AppText';
import { IconCircle } from '../../../components/content/IconCircle';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';

export function TripLegRow({
  kind,
  title,
  detail,
}: {
  kind: TripStop['kind'];
  title: string;
  detail: string;
}) {
  const isPickup = kind === 'pickup';

  return (
    <Row>
      <IconCircle
        icon={isPickup ? 'arrow-up' : 'arrow-down'}
        tone={isPickup ? 'brand' : 'neutral'}
      />
      <Column flex={1}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="muted">
          {detail}
        </AppText>
      </Column>
    </Row>
  );
}
