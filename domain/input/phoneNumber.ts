import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** Returns the number in E.164, or null when it is invalid. A national number is read as Rwandan. */
export function parsePhone(text: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(text, 'RW');
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

export function formatPhone(phone: string): string {
  const phoneNumber = parsePhoneNumberFromString(phone);
  if (!phoneNumber) {
    return phone;
  }
  return phoneNumber.country === 'RW'
    ? phoneNumber.formatNational()
    : phoneNumber.formatInternational();
}
