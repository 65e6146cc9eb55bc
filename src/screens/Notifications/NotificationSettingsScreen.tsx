import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ROLES, VEHICLE_OWNER_ROLES, type Role } from '../../../domain/account/roles';
import {
  NOTIFICATION_CATEGORIES,
  type NotificationCategory,
} from '../../../domain/notifications/notificationCategory';
import { AppText } from '../../components/content/AppText';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { ListCard } from '../../components/layout/ListCard';
import { Screen } from '../../components/screen/Screen';
import { useIdentity } from '../../hooks/useIdentity';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { usePreferences } from '../../hooks/usePreferences';
import { toggleItem } from '../../utils/toggleItem';
import { PermissionBanner } from '../Common/PermissionBanner';
import { CATEGORY_APPEARANCES } from './categoryAppearances';

const ROLES_BY_CATEGORY: Record<NotificationCategory, readonly Role[]> = {
  messages: ROLES,
  jobs: ['owner', 'mechanic', ...VEHICLE_OWNER_ROLES],
  payments: ['owner', 'retailer', ...VEHICLE_OWNER_ROLES],
  orders: ['owner', 'retailer', ...VEHICLE_OWNER_ROLES],
  deliveries: ['owner', 'retailer', ...VEHICLE_OWNER_ROLES],
  stock: ['owner', 'retailer'],
  reminders: VEHICLE_OWNER_ROLES,
};

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const { profile } = useIdentity();
  const { preferences, updatePreferences } = usePreferences();
  const { mutedCategories } = preferences;
  const { hasPermission, requestPermission } = useNotificationPermission();
  const categories = NOTIFICATION_CATEGORIES.filter(category =>
    profile
      ? profile.roles.some(role => ROLES_BY_CATEGORY[category].includes(role))
      : category === 'reminders',
  );

  useEffect(requestPermission, [requestPermission]);

  return (
    <Screen title={t('notifications.title')}>
      {!hasPermission && <PermissionBanner message={t('notifications.permissionDenied')} />}
      <ListCard>
        {categories.map(category => (
          <SwitchRow
            key={category}
            {...CATEGORY_APPEARANCES[category]}
            title={t(`notifications.categories.${category}`)}
            isOn={!mutedCategories.includes(category)}
            onChange={() =>
              updatePreferences({ mutedCategories: toggleItem(mutedCategories, category) })
            }
          />
        ))}
      </ListCard>
      <AppText variant="caption" color="muted">
        {t('notifications.settingsHint')}
      </AppText>
    </Screen>
  );
}
