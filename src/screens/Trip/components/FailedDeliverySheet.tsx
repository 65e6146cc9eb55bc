import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { failureReasonSchema } from '../../../../domain/delivery/reportFailedDelivery';
import type { Trip } from '../../../../domain/delivery/trip';
import { OptionRow } from '../../../components/controls/OptionRow';
import { Banner } from '../../../components/feedback/Banner';
import { FormTextField } from '../../../components/forms/FormTextField';
import { useAccount } from '../../../hooks/useAccount';
import { useZodForm } from '../../../hooks/useZodForm';
import { RecordFormSheet } from '../../Common/RecordFormSheet';

const COMMON_REASONS = ['noAnswer', 'addressNotFound', 'refused', 'breakdown', 'other'] as const;
type CommonReason = (typeof COMMON_REASONS)[number];

const formSchema = z.object({ reason: failureReasonSchema });

export function FailedDeliverySheet({ trip, onClose }: { trip: Trip; onClose(): void }) {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const getLabel = (reason: CommonReason): string => t(`delivery.failureReasons.${reason}`);
  const [selectedReason, setSelectedReason] = useState<CommonReason>('noAnswer');
  const form = useZodForm(formSchema, { reason: getLabel(selectedReason) });
  const returnMessage = t('delivery.returnTo', { name: trip.retailerName });

  function selectReason(reason: CommonReason) {
    setSelectedReason(reason);
    form.reset({ reason: reason === 'other' ? '' : getLabel(reason) });
  }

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
      <View role="radiogroup">
        {COMMON_REASONS.map(reason => (
          <OptionRow
            key={reason}
            role="radio"
            option={{ value: reason, label: getLabel(reason) }}
            isSelected={reason === selectedReason}
            onPress={() => selectReason(reason)}
          />
        ))}
      </View>
      {selectedReason === 'other' && (
        <FormTextField form={form} name="reason" kind="note" label={t('orders.reason')} />
      )}
      <Banner
        tone="warning"
        icon="return-down-back-outline"
        message={`${returnMessage} ${t('delivery.noFee')}`}
      />
    </RecordFormSheet>
  );
}
