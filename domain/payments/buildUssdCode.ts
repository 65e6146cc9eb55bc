export interface MobileMoneyPayee {
  /** E.164. */
  phone: string;
  mobileMoneyCode: string | null;
}

const RWANDAN_MOBILE_PATTERN = /^\+250(7\d{8})$/;

function getMobileNetwork(phone: string): 'mtn' | 'airtel' | 'other' {
  if (/^\+2507[89]/.test(phone)) {
    return 'mtn';
  }
  return /^\+2507[23]/.test(phone) ? 'airtel' : 'other';
}

/**
 * Returns the code that pays amount to the merchant code, or else to the payee's number. Returns null
 * when the payee has neither a merchant code nor a Rwandan mobile number. An unknown payerPhone is
 * treated as on the payee's network.
 */
export function buildUssdCode(
  payee: MobileMoneyPayee,
  amount: number,
  payerPhone: string | null,
): string | null {
  if (payee.mobileMoneyCode) {
    return `*182*8*1*${payee.mobileMoneyCode}*${amount}#`;
  }
  const subscriberNumber = RWANDAN_MOBILE_PATTERN.exec(payee.phone)?.[1];
  if (!subscriberNumber) {
    return null;
  }
  const isSameNetwork =
    !payerPhone || getMobileNetwork(payerPhone) === getMobileNetwork(payee.phone);
  return `*182*1*${isSameNetwork ? 1 : 2}*0${subscriberNumber}*${amount}#`;
}
