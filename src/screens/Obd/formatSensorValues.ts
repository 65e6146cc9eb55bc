import type { TFunction } from 'i18next';
import { SENSOR_NAMES, type SensorName, type SensorValues } from '../../../domain/obd/sensors';
import type { Formatters } from '../../utils/createFormatters';

/** The label of engineSpeed is its unit. */
const UNITS: Record<SensorName, string> = {
  voltage: 'V',
  coolant: '°C',
  engineSpeed: '',
  vehicleSpeed: 'km/h',
  load: '%',
  throttle: '%',
  intake: '°C',
  shortTrim: '%',
  longTrim: '%',
  fuelLevel: '%',
};

const FRACTIONAL_SENSORS: SensorName[] = ['voltage', 'shortTrim', 'longTrim'];

export function formatSensorValues(
  t: TFunction,
  { formatNumber }: Formatters,
  values: SensorValues,
) {
  return SENSOR_NAMES.flatMap(name => {
    const value = values[name];
    if (value === undefined) {
      return [];
    }
    const numberText = formatNumber(value, FRACTIONAL_SENSORS.includes(name) ? 1 : 0);
    return [{ label: t(`obd.sensors.${name}`), value: `${numberText}\u00A0${UNITS[name]}`.trim() }];
  });
}
