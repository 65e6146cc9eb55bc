import type { PaymentMethod } from '../../domain/payments/payment';
import type { VehicleType } from '../../domain/vehicles/vehicle';
import type { IconName } from '../components/content/Icon';

export const VEHICLE_ICONS: Record<VehicleType, IconName> = {
  car: 'car-sport',
  motorcycle: 'bicycle',
  van: 'bus',
  truck: 'car',
};

export const PAYMENT_METHOD_ICONS: Record<PaymentMethod, IconName> = {
  mobile_money: 'phone-portrait-outline',
  card: 'card-outline',
  cash: 'cash-outline',
};
