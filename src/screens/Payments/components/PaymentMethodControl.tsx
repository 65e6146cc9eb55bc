import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { PAYMENT_METHODS, type PaymentMethod } from '../../../../domain/payments/payment';
import type { SingleSelectProps } from '../../../components/controls/Option';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { PAYMENT_METHOD_ICONS } from '../../../constants/icons';

/** In dp. On a narrower screen, the three labels fit only without their icons. */
const MIN_WIDTH_FOR_ICONS = 360;

export function PaymentMethodControl({
  value,
  onChange,
}: Omit<SingleSelectProps<PaymentMethod>, 'options'>) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const options = PAYMENT_METHODS.map(method => ({
    value: method,
    label: t(`payments.methods.${method}`),
    icon: width / fontScale >= MIN_WIDTH_FOR_ICONS ? PAYMENT_METHOD_ICONS[method] : undefined,
  }));

  return <SegmentedControl options={options} value={value} onChange={onChange} />;
}
