import { useTranslation } from 'react-i18next';
import { inspectionItemSchema } from '../../../../domain/inspections/inspection';
import { Button } from '../../../components/controls/Button';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Sheet } from '../../../components/overlays/Sheet';
import { useZodForm } from '../../../hooks/useZodForm';

const formSchema = inspectionItemSchema.pick({ label: true });

export function OwnItemSheet({ onAdd, onClose }: { onAdd(label: string): void; onClose(): void }) {
  const { t } = useTranslation();
  const form = useZodForm(formSchema, { label: '' });
  const submitForm = form.handleSubmit(({ label }) => {
    onAdd(label);
    onClose();
  });

  return (
    <Sheet
      title={t('inspections.addOwnItem')}
      hasUnsavedChanges={form.formState.isDirty}
      footer={<Button label={t('inspections.addItem')} onPress={submitForm} />}
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="label"
        autoFocus
        label={t('inspections.ownItemLabel')}
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
