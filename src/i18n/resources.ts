import type { Language } from '../../domain/account/profile';
import type { CommandErrorCode } from '../../domain/commands/CommandError';
import type { PersonalCollectionName } from '../../domain/registry/collections';
import type { CommandName } from '../../domain/registry/commands';
import { accountTranslations } from './account';
import { billingTranslations } from './billing';
import { businessTranslations } from './business';
import { commonTranslations } from './common';
import { customersTranslations } from './customers';
import { deliveryTranslations } from './delivery';
import { documentsTranslations } from './documents';
import { earningsTranslations } from './earnings';
import { finderTranslations } from './finder';
import { fuelTranslations } from './fuel';
import { healthTranslations } from './health';
import { historyTranslations } from './history';
import { inspectionsTranslations } from './inspections';
import { jobsTranslations } from './jobs';
import { marketplaceTranslations } from './marketplace';
import { messagesTranslations } from './messages';
import { notificationsTranslations } from './notifications';
import { obdTranslations } from './obd';
import { ordersTranslations } from './orders';
import { paymentsTranslations } from './payments';
import { reportsTranslations } from './reports';
import { reviewsTranslations } from './reviews';
import { staffTranslations } from './staff';
import { stockTranslations } from './stock';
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
    customers: customersTranslations[language],
    inspections: inspectionsTranslations[language],
    staff: staffTranslations[language],
    reports: reportsTranslations[language],
    fuel: fuelTranslations[language],
    documents: documentsTranslations[language],
    health: healthTranslations[language],
    history: historyTranslations[language],
    reviews: reviewsTranslations[language],
    stock: stockTranslations[language],
    marketplace: marketplaceTranslations[language],
    orders: ordersTranslations[language],
    delivery: deliveryTranslations[language],
    earnings: earningsTranslations[language],
    messages: messagesTranslations[language],
    notifications: notificationsTranslations[language],
    obd: obdTranslations[language],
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
    ...areas.customers.errors,
    ...areas.inspections.errors,
    ...areas.staff.errors,
    ...areas.reports.errors,
    ...areas.fuel.errors,
    ...areas.documents.errors,
    ...areas.health.errors,
    ...areas.history.errors,
    ...areas.reviews.errors,
    ...areas.stock.errors,
    ...areas.marketplace.errors,
    ...areas.orders.errors,
    ...areas.delivery.errors,
    ...areas.earnings.errors,
    ...areas.messages.errors,
    ...areas.notifications.errors,
    ...areas.obd.errors,
  };
  const changes: Record<CommandName | PersonalCollectionName, string> = {
    ...areas.account.changes,
    ...areas.business.changes,
    ...areas.jobs.changes,
    ...areas.billing.changes,
    ...areas.payments.changes,
    ...areas.vehicles.changes,
    ...areas.finder.changes,
    ...areas.customers.changes,
    ...areas.inspections.changes,
    ...areas.staff.changes,
    ...areas.reports.changes,
    ...areas.fuel.changes,
    ...areas.documents.changes,
    ...areas.health.changes,
    ...areas.history.changes,
    ...areas.reviews.changes,
    ...areas.stock.changes,
    ...areas.marketplace.changes,
    ...areas.orders.changes,
    ...areas.delivery.changes,
    ...areas.earnings.changes,
    ...areas.messages.changes,
    ...areas.notifications.changes,
    ...areas.obd.changes,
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
