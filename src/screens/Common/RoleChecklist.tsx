import { useTranslation } from 'react-i18next';
import { ROLES, type Role } from '../../../domain/account/roles';
import { OptionRow } from '../../components/controls/OptionRow';
import { ListCard } from '../../components/layout/ListCard';
import { toggleItem } from '../../utils/toggleItem';
import { getRoleOption } from './getRoleOption';

export function RoleChecklist({
  roles,
  onChange,
}: {
  roles: Role[];
  onChange(roles: Role[]): void;
}) {
  const { t } = useTranslation();
  return (
    <ListCard>
      {ROLES.map(role => (
        <OptionRow
          key={role}
          role="checkbox"
          option={getRoleOption(t, role)}
          isSelected={roles.includes(role)}
          onPress={() => onChange(toggleItem(roles, role))}
        />
      ))}
    </ListCard>
  );
}
