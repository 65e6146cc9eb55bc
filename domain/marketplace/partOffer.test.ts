import { rankPartOffers } from './partOffer';

const createOffer = (id, price, availableQty, distanceKm = 2) => ({
  id,
  price,
  availableQty,
  normalizedSku: 'BP-1',
  retailer: { distanceKm },
});

it.each([
  ['the cheaper one', createOffer('other', 6000, 20)],
  ['one that covers the quantity over a cheaper one', createOffer('other', 4000, 2)],
  ['a nearby one over a cheaper distant one', createOffer('other', 4000, 20, 140)],
])('prefers %s', (_description, otherOffer) => {
  const offers = rankPartOffers([otherOffer, createOffer('expected', 5000, 20)], 'bp-1', 30);

  expect(offers[0].id).toBe('expected');
});
