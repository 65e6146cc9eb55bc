import type { Language } from '../../domain/account/profile';
import type { CommandErrorCode } from '../../domain/commands/CommandError';
import type { CommandName } from '../../domain/registry/commands';
import type { PersonalCollectionName } from '../../domain/registry/vehicles';
import { accountTranslations } from './account';
import { billingTranslations } from './billing';
import { businessTranslations } from './business';
import { commonTranslations } from './common';
import { finderTranslations } from './finder';
import { jobsTranslations } from './jobs';
import { paymentsTranslations } from './payments';
import { syncTranslations } from './sync';
import { vehiclesTranslations } from './vehicles';

function getTranslation(language: Language) {
  const areas = {
    common: commonTranslations[language],
    account: accountTranslations[language],
    sync: syncTranslations[language],
    business: businessTranslations[language],
    jobs: jobsTranslations[language],
    billing: billingTranslations[language],
    payments: paymentsTranslations[language],
    vehicles: vehiclesTranslations[language],
    finder: finderTranslations[language],
  };

  // The annotations make the type check fail for an error code or a command without its text.
  const errors: Record<CommandErrorCode, string> = {
    ...areas.common.errors,
    ...areas.account.errors,
    ...areas.business.errors,
    ...areas.jobs.errors,
    ...areas.billing.errors,
    ...areas.payments.errors,
    ...areas.vehicles.errors,
    ...areas.finder.errors,
  };
  const changes: Record<CommandName | PersonalCollectionName, string> = {
    ...areas.account.changes,
    ...areas.business.changes,
    ...areas.jobs.changes,
    ...areas.billing.changes,
    ...areas.payments.changes,
    ...areas.vehicles.changes,
    ...areas.finder.changes,
  };
  return { ...areas, errors, changes };
}

export const resources = {
  en: { translation: getTranslation('en') },
  fr: { translation: getTranslation('fr') },
  rw: { translation: getTranslation('rw') },
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof resources.en;
  }
}
