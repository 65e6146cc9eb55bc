import type { CallableInput } from '../../domain/registry/callables';
import type { CommandInput } from '../../domain/registry/commands';
import { getPartId } from '../../domain/stock/part';
import type { PickedFile } from '../../src/platform/files';
import { addBusiness } from './factories';
import { HeadlessClient } from './HeadlessClient';

export interface BusinessClient {
  owner: HeadlessClient;
  businessId: string;
}

/** Creates a part through the owner's client, and returns its id. */
export async function addPart(
  { owner, businessId }: BusinessClient,
  overrides: Partial<CommandInput<'createPart'>> = {},
): Promise<string> {
  const input = {
    businessId,
    sku: 'BP-0465',
    name: 'Brake pad set',
    price: 5000,
    qty: 5,
    ...overrides,
  };
  await owner.runCommand('createPart', input);
  return getPartId(businessId, input.sku);
}

export async function addRetailer(
  owner: HeadlessClient,
  overrides: Partial<CallableInput<'createBusiness'>> = {},
): Promise<BusinessClient> {
  const businessId = await addBusiness(owner, {
    kind: 'retailer',
    name: 'Nyabugogo Spares',
    phone: '+250788000300',
    landmark: 'Nyabugogo, behind the bus park',
    lat: -1.9397,
    lng: 30.0445,
    services: [],
    ...overrides,
  });
  return { owner, businessId };
}

export function createCsvFile(text: string): PickedFile {
  const bytes = Buffer.from(text);
  return {
    uri: `data:text/csv;base64,${bytes.toString('base64')}`,
    name: 'stock.csv',
    mimeType: 'text/csv',
    sizeBytes: bytes.length,
  };
}
