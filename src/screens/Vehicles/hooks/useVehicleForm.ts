import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { normalizePlate } from '../../../../domain/input/normalizePlate';
import { toKigaliMoment } from '../../../../domain/time/kigaliTime';
import type { VehicleOverview } from '../../../../domain/vehicles/buildVehicleOverview';
import { getInitialReading } from '../../../../domain/vehicles/odometerReadings';
import { vehicleSchema } from '../../../../domain/vehicles/vehicle';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePlatform } from '../../../hooks/useServices';
import { useZodForm } from '../../../hooks/useZodForm';
import { allowBlank, integerField } from '../../../utils/formFields';
import { createOdometerCheck, odometerField } from '../createOdometerCheck';

const formSchema = vehicleSchema
  .pick({ type: true, make: true, model: true, fuelType: true, photoId: true })
  .extend({
    plate: z.string().transform(normalizePlate).pipe(vehicleSchema.shape.plate),
    vin: allowBlank(vehicleSchema.shape.vin.unwrap().toUpperCase()),
    odometerKm: odometerField,
  });

/** overview is undefined for a new vehicle. */
export function useVehicleForm(overview: VehicleOverview | undefined) {
  const vehicle = overview?.vehicle;
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const nextYear = toKigaliMoment(usePlatform().getCurrentTime()).year() + 1;
  const schema = formSchema.extend({
    year: integerField.pipe(
      vehicleSchema.shape.year.max(nextYear, t('vehicles.yearTooLate', { year: nextYear })),
    ),
  });

  return useZodForm(
    overview
      ? schema.superRefine(
          createOdometerCheck(t, overview.readings, getInitialReading(overview.vehicle)),
        )
      : schema,
    {
      type: vehicle?.type ?? 'car',
      make: vehicle?.make ?? '',
      model: vehicle?.model ?? '',
      year: vehicle ? String(vehicle.year) : '',
      plate: vehicle?.plate ?? '',
      vin: vehicle?.vin ?? '',
      odometerKm: vehicle ? formatNumber(vehicle.odometerKm) : '',
      fuelType: vehicle?.fuelType ?? 'petrol',
      photoId: vehicle?.photoId ?? null,
    },
  );
}
