import type { VehicleType } from '../vehicles/vehicle';

export const INSPECTION_CATEGORIES = ['brakes', 'tyres', 'engine', 'lights', 'body'] as const;
export type InspectionCategory = (typeof INSPECTION_CATEGORIES)[number];

const CAR_CHECKLIST = {
  brakes: ['front_pads', 'rear_brakes', 'brake_fluid', 'handbrake'],
  tyres: ['tyres', 'alignment', 'steering', 'shock_absorbers'],
  engine: ['engine_oil', 'coolant', 'belts', 'battery', 'exhaust'],
  lights: ['headlights', 'signals', 'horn'],
  body: ['wipers', 'glass', 'seat_belts', 'bodywork'],
} as const;

const MOTORCYCLE_CHECKLIST = {
  brakes: ['front_brake', 'rear_brake', 'cables'],
  tyres: ['tyres', 'wheels', 'fork'],
  engine: ['engine_oil', 'chain', 'spark_plug', 'battery', 'exhaust'],
  lights: ['headlights', 'signals', 'horn'],
  body: ['mirrors', 'frame'],
} as const;

export type ChecklistKey = (
  typeof CAR_CHECKLIST | typeof MOTORCYCLE_CHECKLIST
)[InspectionCategory][number];

const CHECKLIST_KEYS = new Set<string>(
  [CAR_CHECKLIST, MOTORCYCLE_CHECKLIST].flatMap(checklist => Object.values(checklist).flat()),
);

export function isChecklistKey(itemId: string): itemId is ChecklistKey {
  return CHECKLIST_KEYS.has(itemId);
}

/** Vans and trucks use the car checklist. */
export function getChecklist(
  vehicleType: VehicleType,
): { id: ChecklistKey; category: InspectionCategory }[] {
  const checklist = vehicleType === 'motorcycle' ? MOTORCYCLE_CHECKLIST : CAR_CHECKLIST;
  return INSPECTION_CATEGORIES.flatMap(category =>
    checklist[category].map(id => ({ id, category })),
  );
}
