import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { newProfileSchema, type Language } from '../../../../domain/account/profile';
import { ROLES } from '../../../../domain/account/roles';
import { nameSchema } from '../../../../domain/records/fieldSchemas';
import { OptionRow } from '../../../components/controls/OptionRow';
import { FormTextField } from '../../../components/forms/FormTextField';
import { ListCard } from '../../../components/layout/ListCard';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { Screen } from '../../../components/screen/Screen';
import { useAccount } from '../../../hooks/useAccount';
import { useAction } from '../../../hooks/useAction';
import { useZodForm } from '../../../hooks/useZodForm';
import { phoneField } from '../../../utils/formFields';
import { toggleItem } from '../../../utils/toggleItem';
import { getRoleOption } from '../../Common/getRoleOption';
import { OnlineButton } from '../../Common/OnlineButton';

const formSchema = z.object({
  name: nameSchema,
  phone: phoneField,
  roles: newProfileSchema.shape.roles,
});

export function ProfileSetupForm({ headerActions }: { headerActions: ReactNode }) {
  const { t, i18n } = useTranslation();
  const account = useAccount();
  const { runAction, errorMessage } = useAction();
  const form = useZodForm(formSchema, { name: '', phone: '', roles: [] });
  const roles = useController({ control: form.control, name: 'roles' });

  const submitForm = form.handleSubmit(values =>
    runAction(() =>
      account.callFunction('createProfile', { ...values, language: i18n.language as Language }),
    ),
  );

  return (
    <Screen
      title={t('account.aboutYou')}
      subtitle={t('common.stepOfTotal', { step: 2, total: 2 })}
      actions={headerActions}
      errorMessage={errorMessage ?? (roles.fieldState.error && t('account.rolesRequired'))}
      footer={<OnlineButton label={t('account.finishSetup')} onPress={submitForm} />}
    >
      <FormTextField
        form={form}
        name="name"
        nextName="phone"
        kind="name"
        autoComplete="name"
        label={t('account.fullName')}
      />
      <FormTextField
        form={form}
        name="phone"
        kind="phone"
        label={t('common.phone')}
        hint={t('account.phoneHint')}
      />
      <SectionTitle title={t('account.rolesQuestion')} />
      <ListCard>
        {ROLES.map(role => (
          <OptionRow
            key={role}
            role="checkbox"
            option={getRoleOption(t, role)}
            isSelected={roles.field.value.includes(role)}
            onPress={() => roles.field.onChange(toggleItem(roles.field.value, role))}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
