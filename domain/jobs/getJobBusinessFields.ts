import type { Business } from '../business/business';

/** The copies of garage details that a job displays, since a customer cannot read the business. */
export function getJobBusinessFields(garage: Business) {
  return {
    businessId: garage.id,
    businessName: garage.name,
    businessPhone: garage.phone,
    businessLandmark: garage.landmark,
    businessMobileMoneyCode: garage.mobileMoneyCode,
  };
}
