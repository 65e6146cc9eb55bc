import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { failureReasonSchema } from '../../../../domain/delivery/reportFailedDelivery';
import type { Trip } from '../../../../domain/delivery/trip';
import { ChipRow } from '../../../components/controls/ChipRow';
import { FormTextField } from '../../../components/forms/FormTextField';
import { useAccount } from '../../../hooks/useAccount';
import { useZodForm } from '../../../hooks/useZodForm';
import { RecordFormSheet } from '../../Common/RecordFormSheet';

const COMMON_REASONS = ['noAnswer', 'addressNotFound', 'refused', 'breakdown'] as const;

const formSchema = z.object({ reason: failureReasonSchema });

export function FailedDeliverySheet({ trip, onClose }: { trip: Trip; onClose(): void }) {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const form = useZodForm(formSchema, { reason: '' });
  const typedReason = useWatch({ control: form.control, name: 'reason' });
  const reasonLabels: string[] = COMMON_REASONS.map(key => t(`delivery.failureReasons.${key}`));
  const returnMessage = t('delivery.returnTo', { name: trip.retailerName });

  return (
    <RecordFormSheet
      title={t('delivery.failureTitle')}
      form={form}
      submitLabel={t('changes.reportFailedDelivery')}
      successMessage={returnMessage}
      onSubmit={({ reason }) =>
        outbox.submitCommand('reportFailedDelivery', { tripId: trip.id, reason })
      }
      onClose={onClose}
    >
      <ChipRow
        options={reasonLabels.map(label => ({ value: label, label }))}
        value={typedReason}
        onChange={value => form.setValue('reason', value, { shouldValidate: true })}
      />
      <FormTextField
        form={form}
        name="reason"
        kind="note"
        label={t('orders.reason')}
        hint={`${returnMessage} ${t('delivery.noFee')}`}
      />
    </RecordFormSheet>
  );
}
