import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  newProfileSchema,
  PRIVACY_NOTICE_VERSION,
  type Language,
} from '../../../../domain/account/profile';
import { nameSchema } from '../../../../domain/records/fieldSchemas';
import { Button } from '../../../components/controls/Button';
import { OptionRow } from '../../../components/controls/OptionRow';
import { FormTextField } from '../../../components/forms/FormTextField';
import { ListCard } from '../../../components/layout/ListCard';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { Screen } from '../../../components/screen/Screen';
import { useAccount } from '../../../hooks/useAccount';
import { useAction } from '../../../hooks/useAction';
import { useSession } from '../../../hooks/useServices';
import { useZodForm } from '../../../hooks/useZodForm';
import { sendVerificationEmail } from '../../../services/auth/accountSecurity';
import { phoneField } from '../../../utils/formFields';
import { OnlineButton } from '../../Common/OnlineButton';
import { RoleChecklist } from '../../Common/RoleChecklist';
import { BiometricLockCard } from '../../Settings/components/BiometricLockCard';

const formSchema = z.object({
  name: nameSchema,
  phone: phoneField,
  roles: newProfileSchema.shape.roles,
  hasConsented: z.boolean().refine(Boolean),
});

export function ProfileSetupForm({ headerActions }: { headerActions: ReactNode }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const { lock } = useSession();
  const { runAction, errorMessage } = useAction();
  const form = useZodForm(formSchema, { name: '', phone: '', roles: [], hasConsented: false });
  const roles = useController({ control: form.control, name: 'roles' });
  const consent = useController({ control: form.control, name: 'hasConsented' });
  const fieldErrorMessage =
    (roles.fieldState.error && t('account.rolesRequired')) ??
    (consent.fieldState.error && t('account.consentRequired'));

  const submitForm = form.handleSubmit(values =>
    runAction(async () => {
      await account.callFunction('createProfile', {
        ...values,
        language: i18n.language as Language,
        acceptedPrivacyVersion: PRIVACY_NOTICE_VERSION,
      });
      if (lock.state.getValue().isEnabled) {
        await account.outbox.submitCommand('updateProfile', { biometricOn: true });
      }
      await sendVerificationEmail(account.connection, i18n.language);
    }),
  );

  return (
    <Screen
      title={t('account.aboutYou')}
      subtitle={t('common.stepOfTotal', { step: 2, total: 2 })}
      actions={headerActions}
      errorMessage={errorMessage ?? fieldErrorMessage}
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
      <ListCard>
        <OptionRow
          role="checkbox"
          option={{
            value: true,
            label: t('account.consent'),
            description: t('account.consentHint'),
          }}
          isSelected={consent.field.value}
          onPress={() => consent.field.onChange(!consent.field.value)}
        />
        <Button
          variant="link"
          label={t('account.readPrivacyNotice')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListCard>
      <SectionTitle title={t('account.rolesQuestion')} />
      <RoleChecklist roles={roles.field.value} onChange={roles.field.onChange} />
      <BiometricLockCard runAction={runAction} />
    </Screen>
  );
}
