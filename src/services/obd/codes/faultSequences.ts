import type { CodeFaultName } from './faultTemplates';

// SAE J2012 repeats these fault orders across components.

export const SENSOR_FAULTS: CodeFaultName[] = ['circuit', 'range', 'low', 'high', 'intermittent'];
export const SIGNAL_FAULTS: CodeFaultName[] = ['circuit', 'range', 'low', 'high'];
export const OXYGEN_FAULTS: CodeFaultName[] = [
  'circuit',
  'low',
  'high',
  'slow',
  'inactive',
  'heater',
];
export const SOLENOID_FAULTS: CodeFaultName[] = [
  'fault',
  'stuckOff',
  'stuckOn',
  'electrical',
  'intermittent',
];
export const SPEED_FAULTS: CodeFaultName[] = ['circuit', 'range', 'noSignal', 'intermittent'];
export const CONTROL_FAULTS: CodeFaultName[] = ['circuit', 'low', 'high'];
export const VALVE_FAULTS: CodeFaultName[] = ['circuit', 'open', 'shorted'];
