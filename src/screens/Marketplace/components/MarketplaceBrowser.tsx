import type { Position } from '../../../../domain/records/fieldSchemas';

export function MarketplaceBrowser(_props: { position: Position }) {
  return null;
}
