import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { Position } from '../../domain/records/fieldSchemas';
import { useToast } from '../components/overlays/ToastProvider';
import { usePlatform } from './useServices';

function buildDirectionsUrl({ lat, lng }: Position): string {
  const coordinates = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  return Platform.OS === 'ios'
    ? `maps://?daddr=${coordinates}`
    : `geo:${coordinates}?q=${coordinates}`;
}

/** Returns the function that opens the phone's map app at a destination. */
export function useDirections(): (destination: Position) => Promise<void> {
  const { t } = useTranslation();
  const { sharing } = usePlatform();
  const showToast = useToast();

  return function openDirections(destination) {
    return sharing
      .openUrl(buildDirectionsUrl(destination))
      .catch(() => showToast(t('delivery.noNavigationApp'), 'alert-circle'));
  };
}
