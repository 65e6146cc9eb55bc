import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { LineItem } from '../../../domain/billing/pricing';
import { LIMITS } from '../../../domain/limits';
import { nameSchema } from '../../../domain/records/fieldSchemas';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { FormTextField } from '../../components/forms/FormTextField';
import { useConfirmation } from '../../components/overlays/ConfirmProvider';
import { Screen } from '../../components/screen/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useNewId } from '../../hooks/useNewId';
import { useZodForm } from '../../hooks/useZodForm';
import type { RouteParams, RouteProps } from '../../navigation/routes';
import { BusinessScreen } from '../Business/components/BusinessScreen';
import { LineItemsEditor } from './components/LineItemsEditor';

const formSchema = z.object({
  name: nameSchema,
  lines: z.array(z.custom<LineItem>()).max(LIMITS.lineCount),
});

interface SavedServiceEditorProps {
  businessId: string;
  service: RouteParams['SavedServiceEditor'];
}

function SavedServiceEditor({ businessId, service }: SavedServiceEditorProps) {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const requestConfirmation = useConfirmation();
  const newServiceId = useNewId();
  const id = service.id ?? newServiceId;
  const form = useZodForm(formSchema, { name: service.name ?? '', lines: service.lines });
  const lines = useController({ control: form.control, name: 'lines' });
  const { submitForm, runAndExit, errorMessage } = useFormSubmission(form, {
    saveValues: values => outbox.submitCommand('saveService', { ...values, id, businessId }),
    successMessage: t('billing.serviceSaved'),
  });

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('billing.deleteServiceTitle'),
      message: t('billing.deleteServiceMessage'),
      confirmLabel: t('changes.deleteSavedService'),
    });
    if (isConfirmed) {
      await runAndExit(() => outbox.submitCommand('deleteSavedService', { serviceId: id }));
    }
  }

  return (
    <Screen
      title={service.name ?? t('billing.newService')}
      errorMessage={
        lines.fieldState.error
          ? t('billing.tooManyLines', { maximum: LIMITS.lineCount })
          : errorMessage
      }
      actions={
        service.id && (
          <IconButton
            icon="trash-outline"
            accessibilityLabel={t('common.delete')}
            onPress={confirmDeletion}
          />
        )
      }
      footer={<Button label={t('changes.saveService')} onPress={submitForm} />}
    >
      <FormTextField
        form={form}
        name="name"
        autoFocus={!service.id}
        label={t('billing.serviceName')}
        placeholder={t('billing.serviceNamePlaceholder')}
      />
      <LineItemsEditor lines={lines.field.value} onChange={lines.field.onChange} />
    </Screen>
  );
}

export function SavedServiceEditorScreen({ route }: RouteProps<'SavedServiceEditor'>) {
  const { t } = useTranslation();
  return (
    <BusinessScreen title={t('billing.savedServices')}>
      {business => <SavedServiceEditor businessId={business.id} service={route.params} />}
    </BusinessScreen>
  );
}
