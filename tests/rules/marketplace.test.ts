import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, getDoc, updateDoc } from 'firebase/firestore/lite';
import { runOrder } from '../../dev/client/runOrder';
import { createSamplePhoto } from '../../dev/seed/createSamplePhoto';
import { createTestShop } from '../support/createTestShop';
import { createRulesActor } from '../support/rulesActors';
import { connectFirestore } from '../support/serverRecords';
import { createTestAccount } from '../support/testClients';

let shop;
let competitor;
let photoId;

const readDocument = (actor, path) => getDoc(doc(actor.firestore, path));

beforeEach(async () => {
  competitor = await createRulesActor(['owner:competitor', 'staff:competitor']);
  shop = await createTestShop({ cost: 3500 });
});

describe('a competing retailer', () => {
  it('reads the listing, and not the part or its cost', async () => {
    await assertSucceeds(readDocument(competitor, `listings/${shop.partId}`));
    await assertFails(readDocument(competitor, `parts/${shop.partId}`));
    await assertFails(readDocument(competitor, `partCosts/${shop.partId}`));
  });

  it('cannot change the listing', async () => {
    await assertFails(updateDoc(doc(competitor.firestore, 'listings', shop.partId), { price: 1 }));
  });

  it('cannot read an order', async () => {
    const orderId = await runOrder(
      { buyer: await createTestAccount(), shop, qtyBySku: { 'BP-0465': 1 } },
      'sent',
    );

    await assertFails(readDocument(competitor, `orders/${orderId}`));
  });
});

it('lets staff read a part, and not its cost', async () => {
  const staffMember = await createRulesActor([`staff:${shop.businessId}`]);

  await assertSucceeds(readDocument(staffMember, `parts/${shop.partId}`));
  await assertFails(readDocument(staffMember, `partCosts/${shop.partId}`));
});

describe("a listed part's photo", () => {
  const readPhoto = actor => readDocument(actor, `files/${photoId}/chunks/0`);

  beforeEach(async () => {
    photoId = await shop.owner.account.files.importFile(createSamplePhoto());
    await shop.owner.runCommand('updatePart', { partId: shop.partId, photoId });
    await shop.owner.waitForUploads();
  });

  it('is readable only when signed in', async () => {
    await assertSucceeds(readPhoto(competitor));
    await assertFails(readPhoto({ firestore: connectFirestore(undefined) }));
  });

  it.each([{ isListed: false }, { photoId: null }])(
    'is private after the change %j',
    async changes => {
      await shop.owner.runCommand('updatePart', { partId: shop.partId, ...changes });

      await assertFails(readPhoto(competitor));
    },
  );
});
