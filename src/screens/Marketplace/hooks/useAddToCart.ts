import type { PartOffer } from '../../../../domain/marketplace/partOffer';
import { buildBusinessParty, buildOrderLine } from '../../../../domain/orders/orderWrites';
import { useAccount } from '../../../hooks/useAccount';
import { createId } from '../../../utils/createId';
import { useBuyerIds } from '../../Orders/hooks/useBuyerOrders';

export interface CartItem {
  offer: PartOffer;
  qty: number;
}

/** Returns the function that sets each item's quantity in its retailer's cart. */
export function useAddToCart() {
  const { outbox } = useAccount();
  const garageId = useBuyerIds()?.garageId ?? null;

  return async function addToCart(items: CartItem[], jobId?: string): Promise<void> {
    const retailersById = new Map(items.map(({ offer }) => [offer.retailerId, offer.retailer]));
    for (const retailer of retailersById.values()) {
      const lines = items
        .filter(({ offer }) => offer.retailerId === retailer.id)
        .map(({ offer, qty }) => buildOrderLine(offer, qty));
      await outbox.submitCommand('updateCart', {
        newOrderId: createId(),
        garageId,
        retailerId: retailer.id,
        retailer: buildBusinessParty(retailer),
        lines,
        linkedJobId: jobId,
      });
    }
  };
}
