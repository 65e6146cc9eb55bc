import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DOCUMENT_TYPES } from '../../../../domain/documents/vehicleDocument';
import { getKigaliDate } from '../../../../domain/time/kigaliTime';
import { IconCaption } from '../../../components/content/IconCaption';
import { Button } from '../../../components/controls/Button';
import { OptionTiles } from '../../../components/controls/OptionTiles';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Screen } from '../../../components/screen/Screen';
import { useAccount } from '../../../hooks/useAccount';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { useNewId } from '../../../hooks/useNewId';
import { usePlatform } from '../../../hooks/useServices';
import { getDocumentName } from '../../../utils/describeDocument';
import { FormDateField } from '../../Common/FormDateField';
import { DOCUMENT_ICONS } from '../documentIcons';
import { useDocumentForm, type DocumentFormSources } from '../hooks/useDocumentForm';
import { DocumentFileField } from './DocumentFileField';
import { ExpiryPresetChips } from './ExpiryPresetChips';

interface DocumentEditorProps extends DocumentFormSources {
  vehicleId: string;
}

export function DocumentEditor({
  vehicleId,
  editedDocument,
  renewedDocument,
}: DocumentEditorProps) {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const { getCurrentTime } = usePlatform();
  const newId = useNewId();
  const form = useDocumentForm({ editedDocument, renewedDocument });
  const type = useController({ control: form.control, name: 'type' }).field;
  const expiresOn = useController({ control: form.control, name: 'expiresOn' }).field;
  const fileId = useController({ control: form.control, name: 'fileId' });
  const today = getKigaliDate(getCurrentTime());
  const previousExpiry = renewedDocument?.expiresOn ?? today;
  const newDocumentTitle = t(renewedDocument ? 'documents.renew' : 'documents.add');

  const { submitForm, errorMessage } = useFormSubmission(form, {
    saveValues: values =>
      outbox.saveRecord('documents', {
        id: newId,
        vehicleId,
        createdAt: getCurrentTime(),
        ...editedDocument,
        ...values,
      }),
    successMessage: t('documents.saved'),
  });

  return (
    <Screen
      title={editedDocument ? t('documents.edit') : newDocumentTitle}
      subtitle={renewedDocument && getDocumentName(t, renewedDocument)}
      errorMessage={errorMessage}
      footer={<Button label={t('documents.save')} onPress={submitForm} />}
    >
      {!renewedDocument && (
        <>
          <OptionTiles
            options={DOCUMENT_TYPES.map(value => ({
              value,
              label: t(`documents.types.${value}`),
              icon: DOCUMENT_ICONS[value],
            }))}
            value={type.value}
            onChange={type.onChange}
          />
          {type.value === 'other' && (
            <FormTextField
              form={form}
              name="title"
              label={t('documents.name')}
              placeholder={t('documents.namePlaceholder')}
            />
          )}
        </>
      )}
      <DocumentFileField
        fileId={fileId.field.value}
        errorMessage={fileId.fieldState.error?.message}
        onChange={fileId.field.onChange}
      />
      <FormDateField
        form={form}
        name="expiresOn"
        canBeFuture
        label={t('documents.expiryDate')}
        placeholder={renewedDocument ? undefined : t('documents.noExpiry')}
      />
      <ExpiryPresetChips
        startDate={previousExpiry > today ? previousExpiry : today}
        value={expiresOn.value}
        onChange={expiresOn.onChange}
      />
      <IconCaption icon="alarm-outline" text={t('documents.expiryHint')} />
      {expiresOn.value !== null && !renewedDocument && (
        <Button
          variant="link"
          label={t('documents.removeExpiry')}
          onPress={() => expiresOn.onChange(null)}
        />
      )}
    </Screen>
  );
}
