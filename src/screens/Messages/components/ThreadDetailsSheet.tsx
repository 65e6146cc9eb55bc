import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '../../../../domain/input/phoneNumber';
import {
  getOtherMembers,
  getThreadContact,
  type Thread,
} from '../../../../domain/messaging/thread';
import { AppText } from '../../../components/content/AppText';
import { Column } from '../../../components/layout/Column';
import { ListRow } from '../../../components/layout/ListRow';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { Sheet } from '../../../components/overlays/Sheet';
import { useAccount } from '../../../hooks/useAccount';
import { useDialer } from '../../../hooks/useDialer';
import { useRecord } from '../../../hooks/useRecords';
import { MemberSafetyCode } from './MemberSafetyCode';

export function ThreadDetailsSheet({ thread, onClose }: { thread: Thread; onClose(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id } = useAccount();
  const dialPhone = useDialer();
  const { subject } = thread;
  const { name, phone } = getThreadContact(thread, id);
  const members = getOtherMembers(thread, id);
  // A driver is a member of an order's thread, but cannot read the order.
  const { data: order } = useRecord('orders', 'orderId' in subject ? subject.orderId : '');

  function openSubject(): void {
    onClose();
    if ('jobId' in subject) {
      navigation.navigate('JobDetail', subject);
    } else if ('orderId' in subject) {
      navigation.navigate('Order', subject);
    }
  }

  return (
    <Sheet title={t('messages.details')} onClose={onClose}>
      <Column>
        {phone !== '' && (
          <ListRow
            icon="call-outline"
            title={t('common.callName', { name })}
            subtitle={formatPhone(phone)}
            onPress={() => dialPhone(phone)}
          />
        )}
        {('jobId' in subject || order) && (
          <ListRow
            icon={order ? 'receipt-outline' : 'construct-outline'}
            title={t(order ? 'messages.viewOrder' : 'messages.viewJob')}
            subtitle={thread.topic}
            onPress={openSubject}
          />
        )}
      </Column>
      <SectionTitle title={t('messages.safetyCode')} />
      <AppText color="muted">
        {t(members.length > 0 ? 'messages.safetyCodeHint' : 'messages.safetyCodePending')}
      </AppText>
      {members.map(member => (
        <MemberSafetyCode key={member.id} member={member} />
      ))}
    </Sheet>
  );
}
