import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Profile } from '../../../../domain/account/profile';
import { formatPhone } from '../../../../domain/input/phoneNumber';
import { nameSchema } from '../../../../domain/records/fieldSchemas';
import { Button } from '../../../components/controls/Button';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Sheet } from '../../../components/overlays/Sheet';
import { useAccount } from '../../../hooks/useAccount';
import { useAction } from '../../../hooks/useAction';
import { useZodForm } from '../../../hooks/useZodForm';
import { phoneField } from '../../../utils/formFields';

const formSchema = z.object({ name: nameSchema, phone: phoneField });

export function ProfileDetailsSheet({ profile, onClose }: { profile: Profile; onClose(): void }) {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const { runAction, errorMessage } = useAction();
  const form = useZodForm(formSchema, { name: profile.name, phone: formatPhone(profile.phone) });

  const submitForm = form.handleSubmit(values =>
    runAction(() => outbox.submitCommand('updateProfile', values).then(onClose)),
  );

  return (
    <Sheet
      title={t('account.editDetails')}
      errorMessage={errorMessage}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={submitForm} />}
    >
      <FormTextField
        form={form}
        name="name"
        nextName="phone"
        kind="name"
        label={t('account.fullName')}
      />
      <FormTextField
        form={form}
        name="phone"
        kind="phone"
        label={t('common.phone')}
        hint={t('account.phoneHint')}
      />
    </Sheet>
  );
}
