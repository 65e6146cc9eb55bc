import type { PaymentMethod } from '../../domain/payments/payment';
import { createId } from '../../src/utils/createId';
import { createLineItem, createPartLine } from '../client/factories';
import type { SeedStaffIds } from './seedGarageStaff';

export const SAMPLE_SERVICES = {
  'Oil service': [
    createLineItem({ description: 'Oil and filter change', unitPrice: 8000 }),
    createPartLine('Engine oil 5W-30, 4 L', 1, 38_000),
    createPartLine('Oil filter', 1, 6000),
  ],
  'Brake service': [createLineItem(), createPartLine('Brake pad set', 1, 32_000)],
  'Wheel alignment': [createLineItem({ description: 'Align four wheels', unitPrice: 20_000 })],
};

function createParty(
  name: string,
  phone: string | null,
  make: string,
  model: string,
  plate: string,
) {
  return {
    customer: { id: createId(), name, phone },
    vehicle: { id: createId(), type: 'car' as const, make, model, plate },
  };
}

const BOSCO = createParty(
  'Jean Bosco Ndayisaba',
  '+250788000301',
  'Toyota',
  'Carina E',
  'RAB 204 D',
);
const CHANTAL = createParty(
  'Chantal Mukeshimana',
  '+250728000302',
  'Suzuki',
  'Vitara',
  'RAD 771 F',
);
const EMMANUEL = createParty('Emmanuel Gatera', null, 'Hyundai', 'Tucson', 'RAG 058 P');

export interface WalkInSample {
  party: ReturnType<typeof createParty>;
  service: keyof typeof SAMPLE_SERVICES;
  mechanic: keyof SeedStaffIds;
  ageDays: number;
  method: PaymentMethod;
  /** Default: the whole invoice. */
  paidAmount?: number;
}

export const COMPLETED_WALK_INS: WalkInSample[] = [
  {
    party: EMMANUEL,
    service: 'Brake service',
    mechanic: 'eric',
    ageDays: 41,
    method: 'cash',
    paidAmount: 30_000,
  },
  { party: BOSCO, service: 'Oil service', mechanic: 'eric', ageDays: 5, method: 'mobile_money' },
  {
    party: CHANTAL,
    service: 'Brake service',
    mechanic: 'diane',
    ageDays: 3,
    method: 'card',
    paidAmount: 40_000,
  },
  { party: EMMANUEL, service: 'Wheel alignment', mechanic: 'olivier', ageDays: 2, method: 'cash' },
  { party: CHANTAL, service: 'Oil service', mechanic: 'eric', ageDays: 1, method: 'mobile_money' },
];

export const OPEN_WALK_IN = { party: BOSCO, service: 'Brake service', mechanic: 'eric' } as const;
