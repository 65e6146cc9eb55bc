import type { TFunction } from 'i18next';
import { resources } from '../../i18n/resources';
import type { PushMessage } from '../../platform/push';
import type { Formatters } from '../../utils/createFormatters';
import { joinDetails } from '../../utils/joinDetails';

type KnownType = keyof typeof resources.en.translation.notifications.types;

/** The parameters that the body shows unchanged, in this order. */
const TEXT_PARAMETER_NAMES = [
  'senderName',
  'plate',
  'partName',
  'customerName',
  'payerName',
  'driverName',
  'buyerName',
  'retailerName',
  'businessName',
];

/** Translates a notification. A type that only a newer server knows gets a general title. */
export function describeNotification(
  t: TFunction,
  { formatMoney }: Formatters,
  { type, parameters }: Pick<PushMessage, 'type' | 'parameters'>,
): { title: string; body: string } {
  const { qty } = parameters;
  const amount = parameters.amount ?? parameters.total ?? parameters.fee;
  const details = [
    ...TEXT_PARAMETER_NAMES.map(name => parameters[name]),
    typeof amount === 'number' && formatMoney(amount),
    qty !== undefined && t('notifications.remainingQuantity', { qty }),
  ];

  return {
    title: t([`notifications.types.${type as KnownType}`, 'notifications.unknownType']),
    body: joinDetails(...details.filter(Boolean).map(String)),
  };
}
