import { z } from 'zod';
import { VEHICLE_OWNER_ROLES } from '../account/roles';
import { LIMITS } from '../limits';
import { defineCollection } from '../records/defineCollection';
import { idSchema, noteSchema, odometerSchema, timestampSchema } from '../records/fieldSchemas';
import { personalRecordSchema, syncedRecordSchema } from '../records/recordSchemas';
import { readinessSchema } from './monitorStatus';
import { sensorValuesSchema } from './sensors';
import { troubleCodeSchema } from './troubleCode';

const scannedCodeSchema = z.object({
  code: troubleCodeSchema,
  /** In English, and empty for an unlisted code. Screens describe the code in the viewer's language. */
  description: noteSchema,
  statuses: z
    .array(z.enum(['stored', 'pending', 'permanent', 'manual']))
    .min(1)
    .max(4),
});
export type ScannedCode = z.infer<typeof scannedCodeSchema>;
export type CodeStatus = ScannedCode['statuses'][number];

const adapterReadoutSchema = z.object({
  isLampOn: z.boolean(),
  vin: z.string().max(LIMITS.referenceLength).nullable(),
  readiness: readinessSchema,
  liveValues: sensorValuesSchema,
  freezeFrame: z.object({ code: troubleCodeSchema, values: sensorValuesSchema }).nullable(),
});
export type AdapterReadout = z.infer<typeof adapterReadoutSchema>;

export const scanFieldsSchema = z.object({
  codes: z.array(scannedCodeSchema).max(LIMITS.scanCodeCount),
  /** null when every code was entered manually; such a scan says nothing about other codes. */
  readout: adapterReadoutSchema.nullable(),
  odometerKm: odometerSchema,
});
export type ScanResult = Omit<z.infer<typeof scanFieldsSchema>, 'odometerKm'>;

const storedScanShape = { ...scanFieldsSchema.shape, vehicleId: idSchema, at: timestampSchema };

const vehicleScanSchema = personalRecordSchema.extend(storedScanShape);

const garageScanSchema = syncedRecordSchema.extend({
  ...storedScanShape,
  jobId: idSchema,
  businessId: idSchema,
  businessName: z.string(),
  /** null for a customer without an account. */
  customerId: idSchema.nullable(),
});

export type DiagnosticScan = z.infer<typeof vehicleScanSchema> | z.infer<typeof garageScanSchema>;

export function joinScanCodes(scan: ScanResult): string {
  return scan.codes.map(({ code }) => code).join(', ');
}

/** Scans made by the vehicle's owner. */
export const vehicleScansCollection = defineCollection({
  schema: vehicleScanSchema,
  subscriberRoles: VEHICLE_OWNER_ROLES,
  indexedFields: ['vehicleId'],
  getSummary: scan => ({ text: joinScanCodes(scan) }),
});

export const garageScansCollection = defineCollection({
  schema: garageScanSchema,
  subscriberRoles: ['owner', 'mechanic', ...VEHICLE_OWNER_ROLES],
  indexedFields: ['vehicleId', 'jobId'],
  getSummary: scan => ({ text: joinScanCodes(scan) }),
});
