import { COMPONENT_NAMES } from './componentNames';
import type { CodeFaultName } from './faultTemplates';

export type CodeAdvice = 'stop' | 'soon' | 'monitor';

export interface CodeLocation {
  bank?: number;
  sensor?: number;
  cylinder?: number;
  gear?: number;
  /** The standard's letter or number for one of several like components. */
  unit?: string;
}

/** Codes of one component, numbered consecutively in decimal from firstCode, one per fault. */
export type CodeRange = [
  firstCode: string,
  component: keyof typeof COMPONENT_NAMES,
  faults: CodeFaultName[],
  details?: CodeLocation & { advice?: CodeAdvice },
];

export function offsetCode(code: string, offset: number): string {
  return offset === 0
    ? code
    : code.charAt(0) + String(Number(code.slice(1)) + offset).padStart(4, '0');
}

/** The standard numbers per-cylinder codes for twelve cylinders. */
export const CYLINDER_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];
