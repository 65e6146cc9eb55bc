import { formatPhone } from '../../domain/input/phoneNumber';
import { useToast } from '../components/overlays/ToastProvider';
import { usePlatform } from './useServices';

/** Returns the function that opens the dialler. Where the device cannot dial, it shows the number. */
export function useDialer(): (phone: string) => Promise<void> {
  const { sharing } = usePlatform();
  const showToast = useToast();

  return function dialPhone(phone) {
    // An unescaped # would start the URL's fragment and truncate a USSD code.
    const dialString = phone.replace(/[^\d+*#]/g, '').replace(/#/g, '%23');
    return sharing.openUrl(`tel:${dialString}`).catch(() => showToast(formatPhone(phone), 'call'));
  };
}
