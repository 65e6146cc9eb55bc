import type { TFunction } from 'i18next';
import { resources } from '../../i18n/resources';
import type { PushMessage } from '../../platform/push';
import type { Formatters } from '../../utils/createFormatters';
import { joinDetails } from '../../utils/joinDetails';

type KnownType = keyof typeof resources.en.translation.notifications.types;

/** Translates a notification. A type that only a newer server knows gets a general title. */
export function describeNotification(
  t: TFunction,
  { formatMoney }: Formatters,
  { type, parameters }: Pick<PushMessage, 'type' | 'parameters'>,
): { title: string; body: string } {
  const { senderName, plate, partName, driverName, buyerName, retailerName, businessName, qty } =
    parameters;
  const amount = parameters.amount ?? parameters.total ?? parameters.fee;
  const details = [
    senderName,
    plate,
    partName,
    driverName,
    buyerName,
    retailerName,
    businessName,
    typeof amount === 'number' && formatMoney(amount),
    qty !== undefined && t('notifications.remainingQuantity', { qty }),
  ];

  return {
    title: t([`notifications.types.${type as KnownType}`, 'notifications.unknownType']),
    body: joinDetails(...details.filter(Boolean).map(String)),
  };
}
