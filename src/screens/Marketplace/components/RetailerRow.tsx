import { useNavigation } from '@react-navigation/native';
import type { NearbyRetailer } from '../../../../domain/marketplace/partOffer';
import { ListRow } from '../../../components/layout/ListRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';

/** Opens the retailer's catalogue. */
export function RetailerRow({ retailer, jobId }: { retailer: NearbyRetailer; jobId?: string }) {
  const navigation = useNavigation();
  const { formatDistance } = useFormatters();

  return (
    <ListRow
      icon="storefront-outline"
      title={retailer.name}
      subtitle={joinDetails(formatDistance(retailer.distanceKm), retailer.landmark)}
      onPress={() => navigation.navigate('RetailerCatalogue', { retailer, jobId }, { pop: true })}
    />
  );
}
