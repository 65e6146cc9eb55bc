import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/feedback/Banner';
import { spacing } from '../../constants/theme';
import { useSyncStatus } from '../../hooks/useSyncStatus';

export function RejectedChangesNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { rejectedCount } = useSyncStatus();

  if (rejectedCount === 0) {
    return null;
  }
  return (
    <View style={styles.container}>
      <Banner
        tone="danger"
        icon="git-compare-outline"
        message={t('sync.rejectedCount', { count: rejectedCount })}
        action={{ label: t('sync.review'), onPress: () => navigation.navigate('SyncStatus') }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
