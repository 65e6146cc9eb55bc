import type { MobileMoneyPayee } from '../payments/buildUssdCode';
import type { Job } from './job';

export function getJobPayee(job: Job): MobileMoneyPayee {
  return { phone: job.businessPhone, mobileMoneyCode: job.businessMobileMoneyCode };
}
