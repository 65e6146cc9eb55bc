import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { buildOrderStops, suggestTripFee } from '../../../domain/delivery/dispatch';
import { tripFeeSchema } from '../../../domain/delivery/trip';
import { calculateDistanceKm } from '../../../domain/geo/calculateDistanceKm';
import type { Order } from '../../../domain/orders/order';
import { idSchema, noteSchema } from '../../../domain/records/fieldSchemas';
import { FormTextField } from '../../components/forms/FormTextField';
import { Card } from '../../components/layout/Card';
import { SectionTitle } from '../../components/layout/SectionTitle';
import { QueryScreen } from '../../components/screen/QueryScreen';
import { Screen } from '../../components/screen/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useFormatters } from '../../hooks/useFormatters';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useNewId } from '../../hooks/useNewId';
import { useRecord } from '../../hooks/useRecords';
import { useZodForm } from '../../hooks/useZodForm';
import type { RouteProps } from '../../navigation/routes';
import { moneyField } from '../../utils/formFields';
import { joinDetails } from '../../utils/joinDetails';
import { OnlineButton } from '../Common/OnlineButton';
import { TripLegRow } from '../Trip/components/TripLegRow';
import { NearbyDriverList } from './components/NearbyDriverList';

const formSchema = z.object({
  fee: moneyField.pipe(tripFeeSchema),
  note: noteSchema,
  driverId: idSchema.nullable(),
});

function DispatchForm({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { formatDistance, formatNumber, formatReference } = useFormatters();
  const account = useAccount();
  const tripId = useNewId();
  const stops = buildOrderStops(order);
  const distanceKm = calculateDistanceKm(...stops);
  const suggestedFee = suggestTripFee(distanceKm);
  const form = useZodForm(formSchema, {
    fee: formatNumber(suggestedFee),
    note: '',
    driverId: null,
  });
  const driverId = useWatch({ control: form.control, name: 'driverId' });
  const { submitForm, errorMessage } = useFormSubmission(form, {
    saveValues: values =>
      account.callFunction('dispatchOrder', { ...values, tripId, orderId: order.id }),
  });

  return (
    <Screen
      title={t('delivery.findDriver')}
      subtitle={joinDetails(formatReference('ORD', order), order.buyer.name)}
      errorMessage={errorMessage}
      footer={<OnlineButton label={t('delivery.sendOffer')} onPress={submitForm} />}
    >
      <Card>
        {stops.map(({ kind, label, landmark }) => (
          <TripLegRow
            key={kind}
            kind={kind}
            title={label}
            detail={joinDetails(t(`delivery.purposes.${kind}`), landmark)}
          />
        ))}
      </Card>
      <FormTextField
        form={form}
        name="fee"
        kind="integer"
        unit={t('common.currency')}
        label={t('delivery.fee')}
        hint={t('delivery.feeHint', { amount: suggestedFee, distance: formatDistance(distanceKm) })}
      />
      <SectionTitle title={t('delivery.offerTo')} />
      <NearbyDriverList
        orderId={order.id}
        value={driverId}
        onChange={value => form.setValue('driverId', value)}
      />
      <FormTextField
        form={form}
        name="note"
        kind="note"
        label={t('delivery.note')}
        placeholder={t('common.optional')}
        hint={t('delivery.noteHint')}
      />
    </Screen>
  );
}

export function DispatchScreen({ route }: RouteProps<'Dispatch'>) {
  const { t } = useTranslation();
  const query = useRecord('orders', route.params.orderId);
  // buildOrderStops throws without the buyer's position, so that order shows as unavailable.
  const data = query.data?.buyer.position === null ? null : query.data;

  return (
    <QueryScreen title={t('delivery.findDriver')} query={{ ...query, data }}>
      {order => <DispatchForm order={order} />}
    </QueryScreen>
  );
}
