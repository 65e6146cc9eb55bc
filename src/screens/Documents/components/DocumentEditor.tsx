import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  DOCUMENT_TYPES,
  vehicleDocumentSchema,
  type VehicleDocument,
} from '../../../../domain/documents/vehicleDocument';
import { nameSchema } from '../../../../domain/records/fieldSchemas';
import { Button } from '../../../components/controls/Button';
import { FormTextField } from '../../../components/forms/FormTextField';
import { OptionField } from '../../../components/forms/OptionField';
import { useToast } from '../../../components/overlays/ToastProvider';
import { Screen } from '../../../components/screen/Screen';
import { useAccount } from '../../../hooks/useAccount';
import { useAction } from '../../../hooks/useAction';
import { useNewId } from '../../../hooks/useNewId';
import { usePlatform } from '../../../hooks/useServices';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { useZodForm } from '../../../hooks/useZodForm';
import { getDocumentName } from '../../../utils/describeDocument';
import { allowBlank } from '../../../utils/formFields';
import { FormDateField } from '../../Common/FormDateField';
import { DOCUMENT_ICONS } from '../documentIcons';
import { DocumentFileField } from './DocumentFileField';

/** previousExpiry is the expiry date of the document being renewed. */
function createFormSchema(t: TFunction, previousExpiry: string | null) {
  return vehicleDocumentSchema
    .pick({ type: true, expiresOn: true })
    .extend({
      title: allowBlank(nameSchema),
      fileId: z.string().min(1, t('documents.fileRequired')),
    })
    .refine(({ type, title }) => type !== 'other' || title !== null, {
      path: ['title'],
      error: t('common.validation.required'),
    })
    .refine(
      ({ expiresOn }) => !previousExpiry || (expiresOn !== null && expiresOn > previousExpiry),
      {
        path: ['expiresOn'],
        error: () => t('documents.renewalTooEarly', { date: previousExpiry }),
      },
    )
    .transform(values => ({ ...values, title: values.type === 'other' ? values.title : null }));
}

interface DocumentEditorProps {
  vehicleId: string;
  editedDocument?: VehicleDocument;
  /** A renewal is a new document of the same type, so the earlier one stays viewable. */
  renewedDocument?: VehicleDocument;
}

export function DocumentEditor({
  vehicleId,
  editedDocument,
  renewedDocument,
}: DocumentEditorProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { outbox } = useAccount();
  const { getCurrentTime } = usePlatform();
  const showToast = useToast();
  const { runAction, errorMessage } = useAction();
  const newId = useNewId();
  const template = editedDocument ?? renewedDocument;
  const form = useZodForm(createFormSchema(t, renewedDocument?.expiresOn ?? null), {
    type: template?.type ?? 'insurance',
    title: template?.title ?? '',
    fileId: editedDocument?.fileId ?? '',
    expiresOn: editedDocument?.expiresOn ?? null,
  });
  const type = useController({ control: form.control, name: 'type' }).field;
  const expiresOn = useController({ control: form.control, name: 'expiresOn' }).field;
  const fileId = useController({ control: form.control, name: 'fileId' });
  const allowExit = useUnsavedChangesGuard(form.formState.isDirty);
  const newDocumentTitle = t(renewedDocument ? 'documents.renew' : 'documents.add');

  const submitForm = form.handleSubmit(values =>
    runAction(async () => {
      await outbox.saveRecord('documents', {
        id: newId,
        vehicleId,
        createdAt: getCurrentTime(),
        ...editedDocument,
        ...values,
      });
      showToast(t('documents.saved'));
      allowExit();
      navigation.goBack();
    }),
  );

  return (
    <Screen
      title={editedDocument ? t('documents.edit') : newDocumentTitle}
      subtitle={renewedDocument && getDocumentName(t, renewedDocument)}
      errorMessage={errorMessage}
      footer={<Button label={t('documents.save')} onPress={submitForm} />}
    >
      {!renewedDocument && (
        <>
          <OptionField
            label={t('documents.type')}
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
        hint={t('documents.expiryHint')}
      />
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
