import { getKigaliDate, MS_PER_DAY } from '../../domain/time/kigaliTime';
import type { PersonalFields } from '../../src/services/outbox/Outbox';
import { createId } from '../../src/utils/createId';

/** The Kigali date dayCount days from now; a negative dayCount is in the past. */
export function getRelativeDate(dayCount: number): string {
  return getKigaliDate(Date.now() + dayCount * MS_PER_DAY);
}

export function createFuelEntryFields(
  overrides: Partial<PersonalFields<'fuelEntries'>> = {},
): PersonalFields<'fuelEntries'> {
  return {
    id: createId(),
    vehicleId: 'vehicle',
    date: getRelativeDate(0),
    litres: 40,
    cost: 72_000,
    odometerKm: 128_450,
    fullTank: true,
    hasMissedFillUp: false,
    ...overrides,
  };
}

export function createDocumentFields(
  overrides: Partial<PersonalFields<'documents'>> = {},
): PersonalFields<'documents'> {
  return {
    id: createId(),
    vehicleId: 'vehicle',
    type: 'insurance',
    title: null,
    fileId: 'certificate.pdf',
    expiresOn: null,
    createdAt: Date.now(),
    ...overrides,
  };
}

export function createServiceRecordFields(
  overrides: Partial<PersonalFields<'serviceRecords'>> = {},
): PersonalFields<'serviceRecords'> {
  return {
    id: createId(),
    vehicleId: 'vehicle',
    date: getRelativeDate(0),
    description: 'Oil and filter change',
    providerName: null,
    odometerKm: null,
    cost: 45_000,
    countsAsService: true,
    ...overrides,
  };
}

export function createAlertFields(
  overrides: Partial<PersonalFields<'healthAlerts'>> = {},
): PersonalFields<'healthAlerts'> {
  return {
    id: createId(),
    vehicleId: 'vehicle',
    kind: 'problem',
    code: null,
    description: 'The steering wheel shakes above 60 km/h',
    jobId: null,
    resolved: false,
    createdAt: Date.now(),
    ...overrides,
  };
}
