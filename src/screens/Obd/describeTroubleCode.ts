import type { TFunction } from 'i18next';
import type { Language } from '../../../domain/account/profile';
import { getCodeSystem, isManufacturerCode } from '../../../domain/obd/troubleCode';
import { findCodeMeaning } from '../../services/obd/codes/findCodeMeaning';
import { joinDetails } from '../../utils/joinDetails';

const LOCATION_FIELDS = ['bank', 'sensor', 'cylinder', 'gear', 'unit'] as const;

/** A code without a known meaning gets the cautious default advice. */
export function describeTroubleCode(t: TFunction, language: Language, code: string) {
  const meaning = findCodeMeaning(code, language);
  const locationParts = LOCATION_FIELDS.map(field => {
    const value = meaning?.location[field];
    return value !== undefined && t(`obd.locations.${field}`, { value });
  });
  const description =
    meaning?.description ??
    t(isManufacturerCode(code) ? 'obd.manufacturerCode' : 'obd.unlistedCode');

  return {
    description,
    detail: joinDetails(...locationParts, t(`obd.systems.${getCodeSystem(code)}`)),
    summary: joinDetails(code, description),
    advice: meaning?.advice ?? 'soon',
  };
}
