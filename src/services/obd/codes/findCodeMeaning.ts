import type { Language } from '../../../../domain/account/profile';
import { offsetCode, type CodeAdvice, type CodeLocation } from './CodeRange';
import { COMPONENT_NAMES } from './componentNames';
import { CONTROL_AND_TRANSMISSION_CODES } from './controlAndTransmissionCodes';
import { FAULT_TEMPLATES } from './faultTemplates';
import { FUEL_AND_AIR_CODES } from './fuelAndAirCodes';
import { IGNITION_AND_EMISSION_CODES } from './ignitionAndEmissionCodes';

export interface CodeMeaning {
  description: string;
  location: CodeLocation;
  advice: CodeAdvice;
}

/** Metro's inline requires load the tables on the first call, so start-up evaluates none of them. */
export function listGenericCodes() {
  const ranges = [
    ...FUEL_AND_AIR_CODES,
    ...IGNITION_AND_EMISSION_CODES,
    ...CONTROL_AND_TRANSMISSION_CODES,
  ];
  return ranges.flatMap(([firstCode, component, faults, details = {}]) =>
    faults.map((fault, index) => ({
      code: offsetCode(firstCode, index),
      component,
      fault,
      details,
    })),
  );
}

let entriesByCode: Map<string, ReturnType<typeof listGenericCodes>[number]> | undefined;

/** Returns null for a code that is unlisted or manufacturer-specific. */
export function findCodeMeaning(code: string, language: Language): CodeMeaning | null {
  entriesByCode ??= new Map(listGenericCodes().map(entry => [entry.code, entry]));
  const entry = entriesByCode.get(code);
  if (!entry) {
    return null;
  }
  const { advice = 'soon', ...location } = entry.details;
  const description = FAULT_TEMPLATES[entry.fault][language].replace(
    '{component}',
    COMPONENT_NAMES[entry.component][language],
  );
  return { description, location, advice };
}
