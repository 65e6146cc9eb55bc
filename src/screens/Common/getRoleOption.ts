import type { TFunction } from 'i18next';
import type { Role } from '../../../domain/account/roles';
import type { IconName } from '../../components/content/Icon';
import type { Option } from '../../components/controls/Option';

const ROLE_ICONS: Record<Role, IconName> = {
  customer: 'car-sport-outline',
  owner: 'business-outline',
  mechanic: 'construct-outline',
  driver: 'bicycle-outline',
  retailer: 'storefront-outline',
};

export function getRoleOption(t: TFunction, role: Role): Option<Role> {
  return {
    value: role,
    label: t(`account.roles.${role}`),
    description: t(`account.roleDescriptions.${role}`),
    icon: ROLE_ICONS[role],
  };
}
