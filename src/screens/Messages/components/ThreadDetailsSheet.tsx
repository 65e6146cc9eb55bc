import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  getMemberKey,
  getOtherMembers,
  getThreadContact,
  type Thread,
  type ThreadMember,
} from '../../../../domain/messaging/thread';
import { AppText } from '../../../components/content/AppText';
import { Avatar } from '../../../components/content/Avatar';
import { Button } from '../../../components/controls/Button';
import { Card } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Row';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { Sheet } from '../../../components/overlays/Sheet';
import { useAccount } from '../../../hooks/useAccount';
import { useDialer } from '../../../hooks/useDialer';
import { useRecord } from '../../../hooks/useRecords';
import { calculateSafetyCode } from '../../../services/messaging/calculateSafetyCode';
import { splitIntoBatches } from '../../../utils/splitIntoBatches';
import { useDeviceKey } from '../hooks/useDeviceKey';

const GROUPS_PER_LINE = 4;

function MemberSafetyCode({ member }: { member: ThreadMember }) {
  const { t } = useTranslation();
  // The own key comes from the keychain, because the server could substitute the thread's copy.
  const ownKey = useDeviceKey().data?.publicKey;
  const peerKey = getMemberKey(member);

  return (
    <Card>
      <Row>
        <Avatar name={member.name} />
        <AppText variant="subheading">{member.name}</AppText>
      </Row>
      {ownKey && peerKey ? (
        <AppText selectable variant="subheading" align="center" style={styles.code}>
          {splitIntoBatches(calculateSafetyCode(ownKey, peerKey), GROUPS_PER_LINE)
            .map(groups => groups.join('  '))
            .join('\n')}
        </AppText>
      ) : (
        <AppText color="muted">{t('messages.noKey')}</AppText>
      )}
    </Card>
  );
}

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
      {phone !== '' && (
        <Button
          variant="secondary"
          icon="call-outline"
          label={t('common.callName', { name })}
          onPress={() => dialPhone(phone)}
        />
      )}
      {('jobId' in subject || order) && (
        <Button
          variant="secondary"
          icon={order ? 'receipt-outline' : 'construct-outline'}
          label={t(order ? 'messages.viewOrder' : 'messages.viewJob')}
          onPress={openSubject}
        />
      )}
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

const styles = StyleSheet.create({
  code: { fontVariant: ['tabular-nums'], letterSpacing: 1, lineHeight: 28 },
});
