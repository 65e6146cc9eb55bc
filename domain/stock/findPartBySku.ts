import type { RecordReader } from '../records/RecordReader';
import { getPartId, type Part } from './part';

/** The result can be archived. When it is null, the id that derives from sku is unused. */
export async function findPartBySku(
  reader: RecordReader,
  businessId: string,
  sku: string,
): Promise<Part | null> {
  const part = await reader.findRecord('parts', getPartId(businessId, sku));
  return part?.skuRedirectId ? reader.getRecord('parts', part.skuRedirectId) : part;
}
