import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '../../../../domain/input/phoneNumber';
import { Avatar } from '../../../components/content/Avatar';
import { IconButton } from '../../../components/controls/IconButton';
import { ListRow } from '../../../components/layout/ListRow';
import { useDialer } from '../../../hooks/useDialer';

export const ContactRow = memo(function ContactRowContent({
  name,
  phone,
}: {
  name: string;
  phone: string | null;
}) {
  const { t } = useTranslation();
  const dialPhone = useDialer();

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={phone ? formatPhone(phone) : t('customers.noPhone')}
      trailing={
        phone ? (
          <IconButton
            icon="call-outline"
            tone="brand"
            accessibilityLabel={t('common.callName', { name })}
            onPress={() => dialPhone(phone)}
          />
        ) : null
      }
    />
  );
});
