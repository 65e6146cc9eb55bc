import type { LineItem } from '../../domain/billing/pricing';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../domain/time/kigaliTime';
import { createId } from '../../src/utils/createId';
import { addBusiness, createLineItem, createPartLine } from '../client/factories';
import { runRepair, type RepairStage } from '../client/runRepair';
import type { SeedContext } from './SeedContext';
import { seedGarageStaff } from './seedGarageStaff';
import type { SeedVehicleIds } from './seedVehicles';
import { seedWalkIns } from './seedWalkIns';
import type { TestLoginName } from './testLogins';

interface SeedJob {
  customer: TestLoginName;
  vehicle: keyof SeedVehicleIds;
  description: string;
  stage: RepairStage;
  ageHours: number;
  lines?: LineItem[];
}

const WEEKDAY_HOURS = { opensAtMinute: 8 * 60, closesAtMinute: 18 * 60 };
const OPENING_HOURS = [
  ...Array.from({ length: 5 }, () => WEEKDAY_HOURS),
  { ...WEEKDAY_HOURS, closesAtMinute: 13 * 60 },
  null,
];

const JOBS: SeedJob[] = [
  {
    customer: 'customer',
    vehicle: 'rav4',
    description: 'Oil service',
    stage: 'completed',
    ageHours: 24 * 110,
    lines: [
      createLineItem({ description: 'Oil and filter change', unitPrice: 8000 }),
      createPartLine('Engine oil 5W-30, 4 L', 1, 38_000),
      createPartLine('Oil filter', 1, 6000),
    ],
  },
  {
    customer: 'fleetCustomer',
    vehicle: 'corolla',
    description: 'Battery is flat every morning',
    stage: 'completed',
    ageHours: 3,
    lines: [
      createLineItem({ description: 'Charging system test', unitPrice: 12_000 }),
      createPartLine('Battery 60 Ah', 1, 118_000),
    ],
  },
  {
    customer: 'fleetCustomer',
    vehicle: 'hiace',
    description: 'Clutch slips on hills',
    stage: 'in_progress',
    ageHours: 26,
    lines: [
      createLineItem({ description: 'Replace clutch', qty: 4.5, unitPrice: 10_000 }),
      createPartLine('Clutch kit', 1, 165_000),
    ],
  },
  {
    customer: 'driver',
    vehicle: 'motorcycle',
    description: 'Chain and sprockets',
    stage: 'approved',
    ageHours: 2,
    lines: [
      createLineItem({ description: 'Fit chain kit', unitPrice: 4000 }),
      createPartLine('Chain kit', 1, 18_000),
    ],
  },
  {
    customer: 'fleetCustomer',
    vehicle: 'corolla',
    description: 'Air conditioning blows warm',
    stage: 'requested',
    ageHours: 0.4,
  },
  {
    customer: 'customer',
    vehicle: 'rav4',
    description: 'Front brake pads',
    stage: 'quoted',
    ageHours: 0.2,
  },
];

const PART_PAID_JOB: SeedJob = {
  customer: 'fleetCustomer',
  vehicle: 'hilux',
  description: 'Rear shock absorbers',
  stage: 'invoiced',
  ageHours: 6,
  lines: [
    createLineItem({ description: 'Replace rear shocks', unitPrice: 20_000 }),
    createPartLine('Shock absorber, rear', 2, 45_000),
  ],
};

export async function seedGarages(context: SeedContext, vehicleIds: SeedVehicleIds) {
  const { clients, setClockAge } = context;
  const { owner, secondOwner, fleetCustomer } = clients;
  const businessId = await addBusiness(owner, {
    openingHours: OPENING_HOURS,
    mobileMoneyCode: '012345',
    tin: '100000001',
  });
  const secondBusinessId = await addBusiness(secondOwner, {
    name: 'Kimisagara Motors',
    phone: '+250788000200',
    landmark: 'Kimisagara, by the youth centre',
    lat: -1.9527,
    lng: 30.0412,
    services: ['electrical', 'diagnostics'],
    openingHours: OPENING_HOURS,
  });

  function seedJob({ customer, vehicle, stage, ageHours, ...details }: SeedJob) {
    // The stages share the first five hours of the job, or its whole age when that is shorter.
    const stageHours = Math.min(ageHours, 5) / 8;
    const onStage = (stageIndex: number) =>
      setClockAge((ageHours - stageIndex * stageHours) * MS_PER_HOUR);
    return runRepair(
      {
        ...details,
        customer: clients[customer],
        owner,
        businessId,
        vehicleId: vehicleIds[vehicle],
        onStage,
      },
      stage,
    );
  }

  const staffIds = await seedGarageStaff(context, businessId);
  await seedWalkIns({ ...context, businessId, staffIds });
  for (const job of JOBS) {
    await seedJob(job);
  }
  const { jobId } = await seedJob(PART_PAID_JOB);
  // Dated now, so that today's takings are above 0 at any hour.
  setClockAge(0);
  await owner.runCommand('recordJobPayment', {
    jobId,
    paymentId: createId(),
    method: 'cash',
    amount: 50_000,
  });
  setClockAge(2 * MS_PER_MINUTE);
  await fleetCustomer.runCommand('recordJobPayment', {
    jobId,
    paymentId: createId(),
    method: 'mobile_money',
    amount: 40_000,
    reference: '18273645501',
  });
  setClockAge(0);

  return { businessId, secondBusinessId };
}

export type SeedGarageIds = Awaited<ReturnType<typeof seedGarages>>;
