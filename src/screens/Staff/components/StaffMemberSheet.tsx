import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { staffMemberSchema, type StaffMember } from '../../../../domain/staff/staffMember';
import { Button } from '../../../components/controls/Button';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Sheet } from '../../../components/overlays/Sheet';
import { useAccount } from '../../../hooks/useAccount';
import { useAction } from '../../../hooks/useAction';
import { useNewId } from '../../../hooks/useNewId';
import { useZodForm } from '../../../hooks/useZodForm';

const formSchema = staffMemberSchema.pick({ name: true, title: true });

interface StaffMemberSheetProps {
  businessId: string;
  /** Omitted for a new member, whose screen then opens. */
  member?: StaffMember;
  onClose(): void;
}

export function StaffMemberSheet({ businessId, member, onClose }: StaffMemberSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { outbox } = useAccount();
  const { runAction, errorMessage } = useAction();
  const newStaffId = useNewId();
  const form = useZodForm(formSchema, {
    name: member?.name ?? '',
    title: member?.title ?? t('account.roles.mechanic'),
  });

  const submitForm = form.handleSubmit(values =>
    runAction(async () => {
      await outbox.submitCommand('saveStaffMember', {
        ...values,
        businessId,
        id: member?.id ?? newStaffId,
      });
      onClose();
      if (!member) {
        navigation.navigate('StaffMember', { staffId: newStaffId });
      }
    }),
  );

  return (
    <Sheet
      title={member?.name ?? t('staff.add')}
      errorMessage={errorMessage}
      hasUnsavedChanges={form.formState.isDirty}
      footer={<Button label={t('common.save')} onPress={submitForm} />}
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="name"
        nextName="title"
        kind="name"
        autoFocus={!member}
        label={t('staff.name')}
      />
      <FormTextField
        form={form}
        name="title"
        label={t('staff.jobTitle')}
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
