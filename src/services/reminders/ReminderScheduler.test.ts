import { createVehicleFields } from '../../../dev/client/factories';
import {
  createDocumentFields,
  createFuelEntryFields,
  getRelativeDate,
} from '../../../dev/client/vehicleFactories';
import { MS_PER_DAY } from '../../../domain/time/kigaliTime';
import { createLocalAccount } from '../../../tests/support/createLocalAccount';
import { createActor } from '../../../tests/support/jobFixtures';
import { createI18n } from '../../i18n/createI18n';
import { GUEST_ACCOUNT_ID } from '../account/Account';
import { ReminderScheduler } from './ReminderScheduler';

let account;
let notifier;

const refreshReminders = (language = 'en') =>
  new ReminderScheduler(account, createI18n(language).t).refreshReminders();
const getScheduled = subjectId =>
  [...notifier.scheduledNotifications.values()].filter(({ data }) => data.subjectId === subjectId);

async function addDocument(id, remainingDays, overrides = {}) {
  await account.outbox.saveRecord(
    'documents',
    createDocumentFields({ id, expiresOn: getRelativeDate(remainingDays), ...overrides }),
  );
  await refreshReminders();
}

beforeEach(async () => {
  account = await createLocalAccount(createActor(GUEST_ACCOUNT_ID, 'Guest'));
  notifier = account.device.notifier;
  await account.outbox.saveRecord(
    'vehicles',
    createVehicleFields({ id: 'vehicle', odometerKm: 10_000 }),
  );
});

it('reminds at once, once, for a document added 5 days before expiry', async () => {
  await addDocument('insurance', 5);

  account.device.clock.offsetMs = MS_PER_DAY;
  await refreshReminders();

  expect(notifier.shownNotifications).toHaveLength(1);
  expect(getScheduled('insurance')).toEqual([]);
});

it('schedules 09:00 in Kigali, 30 and 7 days before expiry', async () => {
  await addDocument('insurance', 40);

  expect(getScheduled('insurance').map(({ timestamp }) => timestamp)).toEqual(
    [10, 33].map(dayCount => Date.parse(`${getRelativeDate(dayCount)}T09:00:00+02:00`)),
  );
});

it('does not repeat a reminder that the system has shown', async () => {
  await addDocument('insurance', 40);
  account.device.clock.offsetMs = 11 * MS_PER_DAY;
  notifier.fireDueNotifications();

  await refreshReminders();

  expect(notifier.shownNotifications).toHaveLength(1);
});

it('cancels the reminders of a renewed document', async () => {
  await addDocument('insurance', 40);

  await addDocument('renewal', 405);

  expect(getScheduled('insurance')).toEqual([]);
  expect(getScheduled('renewal')).toHaveLength(2);
});

it('replaces the scheduled service reminders when the distance is reached first', async () => {
  await refreshReminders();

  await account.outbox.saveRecord('fuelEntries', createFuelEntryFields({ odometerKm: 15_000 }));
  await refreshReminders();

  expect(notifier.shownNotifications).toMatchObject([{ title: 'Service is due now' }]);
  expect(getScheduled('vehicle')).toEqual([]);
});

it('keeps a reminder until notifications are allowed', async () => {
  account.device.permissions.deniedNames.add('notifications');
  await addDocument('insurance', 5);
  expect(notifier.shownNotifications).toEqual([]);

  account.device.permissions.deniedNames.clear();
  await refreshReminders();

  expect(notifier.shownNotifications).toHaveLength(1);
});

it('translates scheduled reminders after a change of language', async () => {
  await refreshReminders();

  await refreshReminders('fr');

  expect(getScheduled('vehicle')).toMatchObject([
    { title: 'Entretien à prévoir' },
    { title: 'Entretien à faire' },
  ]);
});

it("schedules the earliest reminders within Android's limit", async () => {
  for (let index = 30; index > 0; index -= 1) {
    await addDocument(`permit${index}`, 40 * index, { type: 'other', title: `Permit ${index}` });
  }

  expect(notifier.scheduledNotifications.size).toBe(45);
  expect(getScheduled('permit1')).toHaveLength(2);
});
