import { CommandError } from '../commands/CommandError';
import type { CommandContext } from '../commands/defineCommand';
import { LIMITS } from '../limits';
import {
  createRecord,
  updateRecord,
  upsertRecord,
  type RecordWrite,
} from '../records/recordWrites';
import { getOwnerScope, getStaffScope } from '../records/scopes';
import { getPartId, type Part, type PartDetails } from './part';
import type { StockMovement } from './stockMovement';

type NewMovement = Pick<StockMovement, 'id' | 'delta' | 'reason'> &
  Partial<Pick<StockMovement, 'jobId' | 'orderId'>>;

type NewPartFields = Pick<Part, 'sku' | 'name' | 'price'> & Partial<PartDetails>;

/**
 * Returns a part that its first update stores. With archivedPart, whose qty is 0, it takes over that
 * record and continues its history.
 */
export function buildEmptyPart(
  businessId: string,
  fields: NewPartFields,
  archivedPart: Part | null = null,
): Part {
  return {
    id: archivedPart?.id ?? getPartId(businessId, fields.sku),
    version: archivedPart?.version ?? 0,
    skuRedirectId: archivedPart?.skuRedirectId ?? null,
    updatedAt: 0,
    isDeleted: false,
    readScopes: [getStaffScope(businessId)],
    businessId,
    brand: '',
    category: 'other',
    fitment: '',
    condition: 'new',
    photoId: null,
    reorderLevel: 0,
    isListed: false,
    ...fields,
    qty: 0,
    isArchived: false,
  };
}

/** Changes a part's qty and records the movement. Nothing else writes qty. */
export function moveStock(
  context: CommandContext,
  part: Part,
  movement: NewMovement,
  changes: Partial<PartDetails & Pick<Part, 'isArchived'>> = {},
): RecordWrite[] {
  const qty = part.qty + movement.delta;
  if (qty < 0) {
    throw new CommandError('stock_insufficient', {
      partName: part.name,
      requiredQty: -movement.delta,
      availableQty: part.qty,
      shortfallQty: -qty,
    });
  }
  if (qty > LIMITS.quantity) {
    throw new CommandError('stock_limit_exceeded', {
      partName: part.name,
      maximum: LIMITS.quantity,
    });
  }

  return [
    updateRecord('parts', part, { isArchived: false, ...changes, qty }),
    createRecord('stockMovements', {
      jobId: null,
      orderId: null,
      ...movement,
      readScopes: part.readScopes,
      businessId: part.businessId,
      partId: part.id,
      actorId: context.actor.id,
      actorName: context.actor.name,
      at: context.occurredAt,
    }),
  ];
}

/** Moves several parts of one business. Each partId must appear once. movement.id is a prefix. */
export async function moveStockOfLines(
  context: CommandContext,
  businessId: string,
  lines: { partId: string; qty: number }[],
  movement: Pick<NewMovement, 'id' | 'orderId'> & { reason: 'sold' | 'returned' },
): Promise<RecordWrite[]> {
  const writes = await Promise.all(
    lines.map(async ({ partId, qty }, index) => {
      const part = await context.getRecord('parts', partId);
      if (part.businessId !== businessId) {
        throw new CommandError('invalid_input', { field: `lines.${index}.partId` });
      }
      const delta = movement.reason === 'sold' ? -qty : qty;
      return moveStock(context, part, { ...movement, id: `${movement.id}_${index}`, delta });
    }),
  );
  return writes.flat();
}

export async function setPartCost(
  context: CommandContext,
  { id, businessId }: Part,
  cost: number | null,
): Promise<RecordWrite[]> {
  const existingCost = await context.findRecord('partCosts', id);
  if (cost === (existingCost?.cost ?? null)) {
    return [];
  }
  return [
    upsertRecord('partCosts', existingCost, {
      id,
      businessId,
      cost,
      readScopes: [getOwnerScope(businessId)],
    }),
  ];
}
