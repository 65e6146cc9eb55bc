import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { LabelledAction } from '../../../components/controls/Button';
import { ShortcutRow } from '../../../components/controls/ShortcutRow';
import { useIdentity } from '../../../hooks/useIdentity';

export function GarageShortcuts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useIdentity();
  const staffShortcuts: Required<LabelledAction>[] = [
    {
      icon: 'add-circle-outline',
      label: t('jobs.newJob'),
      onPress: () => navigation.navigate('NewJob'),
    },
    { icon: 'pulse-outline', label: t('obd.title'), onPress: () => navigation.navigate('ObdScan') },
  ];
  const ownerShortcuts: Required<LabelledAction>[] = [
    ...staffShortcuts,
    {
      icon: 'calendar-outline',
      label: t('staff.title'),
      onPress: () => navigation.navigate('Staff'),
    },
    {
      icon: 'storefront-outline',
      label: t('business.buyParts'),
      onPress: () => navigation.navigate('Marketplace'),
    },
  ];

  return <ShortcutRow shortcuts={role === 'owner' ? ownerShortcuts : staffShortcuts} />;
}
