import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { completeFuelAmounts, parseLitres } from '../../../../domain/fuel/fuelAmounts';
import { fuelEntrySchema, type FuelEntry } from '../../../../domain/fuel/fuelEntry';
import type { VehicleOverview } from '../../../../domain/vehicles/buildVehicleOverview';
import { compareReadings } from '../../../../domain/vehicles/odometerReadings';
import { useFormatters } from '../../../hooks/useFormatters';
import { useZodForm } from '../../../hooks/useZodForm';
import { allowBlank, createNumberField, moneyField } from '../../../utils/formFields';
import { createOdometerCheck, odometerField } from '../../Vehicles/createOdometerCheck';

const MIN_FILL_UP_LITRES = 0.01;

const fieldsSchema = fuelEntrySchema
  .pick({ date: true, fullTank: true, hasMissedFillUp: true })
  .extend({
    odometerKm: odometerField,
    litres: allowBlank(createNumberField(parseLitres)),
    pricePerLitre: allowBlank(moneyField),
    cost: allowBlank(moneyField),
  });

const valuesSchema = fuelEntrySchema.pick({
  date: true,
  fullTank: true,
  hasMissedFillUp: true,
  odometerKm: true,
  litres: true,
  cost: true,
});

const fillUpSchema = fieldsSchema
  .transform((fields): unknown => ({ ...fields, ...completeFuelAmounts(fields) }))
  .pipe(valuesSchema.extend({ litres: valuesSchema.shape.litres.min(MIN_FILL_UP_LITRES) }));

const chargeSchema = fieldsSchema
  .transform((fields): unknown => ({ ...fields, litres: 0, fullTank: false }))
  .pipe(valuesSchema);

interface FuelEntryFormOptions {
  overview: VehicleOverview;
  entryId: string;
  /** undefined for a new entry, which starts with the price of the latest one. */
  entry: FuelEntry | undefined;
  isCharge: boolean;
}

export function useFuelEntryForm({ overview, entryId, entry, isCharge }: FuelEntryFormOptions) {
  const { readings, fuelEntries, today } = overview;
  const { t } = useTranslation();
  const { formatNumber, formatQuantity } = useFormatters();
  const [template] = useState(() => entry ?? [...fuelEntries].sort(compareReadings).at(-1));
  const isNeverFilled = fuelEntries.length > 0 && fuelEntries.every(({ fullTank }) => !fullTank);
  const checkOdometer = createOdometerCheck(t, readings, {
    recordId: entryId,
    source: 'fuel',
    date: today,
  });

  return useZodForm((isCharge ? chargeSchema : fillUpSchema).superRefine(checkOdometer), {
    odometerKm: entry ? formatNumber(entry.odometerKm) : '',
    litres: entry ? formatQuantity(entry.litres) : '',
    pricePerLitre: template?.litres ? formatNumber(template.cost / template.litres) : '',
    cost: entry ? formatNumber(entry.cost) : '',
    date: entry?.date ?? today,
    fullTank: entry?.fullTank ?? !isNeverFilled,
    hasMissedFillUp: entry?.hasMissedFillUp ?? false,
  });
}

export type FuelEntryForm = ReturnType<typeof useFuelEntryForm>;
