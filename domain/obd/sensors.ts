import { z } from 'zod';

export const SENSOR_NAMES = [
  'voltage',
  'coolant',
  'engineSpeed',
  'vehicleSpeed',
  'load',
  'throttle',
  'intake',
  'shortTrim',
  'longTrim',
  'fuelLevel',
] as const;
export type SensorName = (typeof SENSOR_NAMES)[number];

export const sensorValuesSchema = z.partialRecord(z.enum(SENSOR_NAMES), z.number());
export type SensorValues = z.infer<typeof sensorValuesSchema>;

interface Sensor {
  pid: string;
  byteCount: number;
  decodeValue(rawValue: number): number;
}

const decodePercentage = (rawValue: number) => (100 * rawValue) / 255;
const decodeCelsius = (rawValue: number) => rawValue - 40;
const decodeFuelTrim = (rawValue: number) => (100 * rawValue) / 128 - 100;

export const SENSORS: Record<SensorName, Sensor> = {
  voltage: { pid: '42', byteCount: 2, decodeValue: millivolts => millivolts / 1000 },
  coolant: { pid: '05', byteCount: 1, decodeValue: decodeCelsius },
  engineSpeed: { pid: '0C', byteCount: 2, decodeValue: quarterRpm => quarterRpm / 4 },
  vehicleSpeed: { pid: '0D', byteCount: 1, decodeValue: speedKmh => speedKmh },
  load: { pid: '04', byteCount: 1, decodeValue: decodePercentage },
  throttle: { pid: '11', byteCount: 1, decodeValue: decodePercentage },
  intake: { pid: '0F', byteCount: 1, decodeValue: decodeCelsius },
  shortTrim: { pid: '06', byteCount: 1, decodeValue: decodeFuelTrim },
  longTrim: { pid: '07', byteCount: 1, decodeValue: decodeFuelTrim },
  fuelLevel: { pid: '2F', byteCount: 1, decodeValue: decodePercentage },
};
