import { useTranslation } from 'react-i18next';
import type { TripDriver } from '../../../../domain/delivery/trip';
import { formatPhone } from '../../../../domain/input/phoneNumber';
import { AppText } from '../../../components/content/AppText';
import { Avatar } from '../../../components/content/Avatar';
import { PlateBadge } from '../../../components/content/PlateBadge';
import { IconButton } from '../../../components/controls/IconButton';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { useDialer } from '../../../hooks/useDialer';

export function TripDriverRow({ driver: { name, phone, plate } }: { driver: TripDriver }) {
  const { t } = useTranslation();
  const dialPhone = useDialer();

  return (
    <Row>
      <Avatar name={name} />
      <Column flex={1} gap="xs">
        <AppText variant="bodyStrong">{name}</AppText>
        <Row gap="xs" canWrap>
          <PlateBadge plate={plate} />
          <AppText variant="caption" color="muted">
            {formatPhone(phone)}
          </AppText>
        </Row>
      </Column>
      <IconButton
        icon="call-outline"
        tone="brand"
        accessibilityLabel={t('common.callName', { name })}
        onPress={() => dialPhone(phone)}
      />
    </Row>
  );
}
