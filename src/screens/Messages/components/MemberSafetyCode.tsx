import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getMemberKey, type ThreadMember } from '../../../../domain/messaging/thread';
import { splitIntoBatches } from '../../../../domain/splitIntoBatches';
import { AppText } from '../../../components/content/AppText';
import { Avatar } from '../../../components/content/Avatar';
import { Card } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Row';
import { calculateSafetyCode } from '../../../services/messaging/calculateSafetyCode';
import { useDeviceKey } from '../hooks/useDeviceKey';

const GROUPS_PER_LINE = 4;

export function MemberSafetyCode({ member }: { member: ThreadMember }) {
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

const styles = StyleSheet.create({ code: { letterSpacing: 1, lineHeight: 28 } });
