import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  vehicleDocumentSchema,
  type VehicleDocument,
} from '../../../../domain/documents/vehicleDocument';
import { nameSchema } from '../../../../domain/records/fieldSchemas';
import { useZodForm } from '../../../hooks/useZodForm';
import { allowBlank } from '../../../utils/formFields';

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

export interface DocumentFormSources {
  editedDocument?: VehicleDocument;
  /** A renewal is a new document of the same type, so the earlier one stays viewable. */
  renewedDocument?: VehicleDocument;
}

export function useDocumentForm({ editedDocument, renewedDocument }: DocumentFormSources) {
  const { t } = useTranslation();
  const template = editedDocument ?? renewedDocument;

  return useZodForm(createFormSchema(t, renewedDocument?.expiresOn ?? null), {
    type: template?.type ?? 'insurance',
    title: template?.title ?? '',
    fileId: editedDocument?.fileId ?? '',
    expiresOn: editedDocument?.expiresOn ?? null,
  });
}
