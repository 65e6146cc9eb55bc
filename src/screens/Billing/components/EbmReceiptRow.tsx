import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ebmReceiptNumberSchema, type Invoice } from '../../../../domain/billing/invoice';
import { Button } from '../../../components/controls/Button';
import { FormTextField } from '../../../components/forms/FormTextField';
import { ListRow } from '../../../components/layout/ListRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { useAccount } from '../../../hooks/useAccount';
import { useAction } from '../../../hooks/useAction';
import { useZodForm } from '../../../hooks/useZodForm';
import { allowBlank } from '../../../utils/formFields';

const formSchema = z.object({ ebmReceiptNumber: allowBlank(ebmReceiptNumberSchema) });

function EbmReceiptSheet({ invoice, onClose }: { invoice: Invoice; onClose(): void }) {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const { runAction, errorMessage } = useAction();
  const form = useZodForm(formSchema, { ebmReceiptNumber: invoice.ebmReceiptNumber ?? '' });

  const submitForm = form.handleSubmit(values =>
    runAction(async () => {
      await outbox.submitCommand('setEbmReceiptNumber', { ...values, invoiceId: invoice.id });
      onClose();
    }),
  );

  return (
    <Sheet
      title={t('billing.ebmReceipt')}
      errorMessage={errorMessage}
      hasUnsavedChanges={form.formState.isDirty}
      footer={<Button label={t('common.save')} onPress={submitForm} />}
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="ebmReceiptNumber"
        kind="code"
        autoFocus
        label={t('billing.ebmReceiptNumber')}
        hint={t('billing.ebmHint')}
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}

/** Shows the invoice's EBM receipt number to the owner, who can add or correct it. */
export function EbmReceiptRow({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <ListRow
        icon="receipt-outline"
        tone={invoice.ebmReceiptNumber ? 'success' : 'neutral'}
        title={t('billing.ebmReceipt')}
        subtitle={invoice.ebmReceiptNumber ?? t('billing.addEbmNumber')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <EbmReceiptSheet invoice={invoice} onClose={() => setIsEditing(false)} />}
    </>
  );
}
