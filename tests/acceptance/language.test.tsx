import { act, waitFor } from '@testing-library/react-native';
import { addVehicle } from '../../dev/client/factories';
import { runRepair } from '../../dev/client/runRepair';
import { createDocumentFields } from '../../dev/client/vehicleFactories';
import { waitUntil } from '../../dev/client/waitUntil';
import { listRouteNames } from '../../dev/screenshots/listRouteNames';
import { createSamplePhoto } from '../../dev/seed/createSamplePhoto';
import { ROLES } from '../../domain/account/roles';
import { createI18n } from '../../src/i18n/createI18n';
import { RoleTabs } from '../../src/navigation/RoleTabs';
import { TabBar } from '../../src/navigation/TabBar';
import { createRouteVisits } from '../support/createRouteVisits';
import { findEnglishTexts, getVisibleTexts } from '../support/findEnglishTexts';
import { renderApp } from '../support/renderApp';
import {
  createTestAccount,
  createTestClient,
  createTestGarage,
  createTestLogin,
} from '../support/testClients';

const { t } = createI18n('fr');
const SIGNED_OUT_ROUTE_NAMES = ['Welcome', 'SignUp', 'ProfileSetup'];
/** Fixture input that equals an English translation. User input is never translated. */
const USER_TEXTS = ['Front brake pads', 'Oil service', 'Gatsata, opposite the market', 'Name'];

/** Selects French in Settings on an English phone, restarts, and returns the new app. */
async function restartInFrench(client) {
  const englishApp = renderApp(client);
  await englishApp.press('Settings', 'tab');
  await englishApp.press(/Language/);
  await englishApp.press('Français', 'radio');
  await englishApp.findByText(t('account.language'));
  await client.waitForOutbox();
  englishApp.unmount();
  await client.session.close();

  const app = renderApp(client);
  await app.findByRole('tab', { name: 'Accueil' });
  return app;
}

/** Waits for the focused screen's content, and returns its English texts with the route's name. */
async function inspectRoute(routeName) {
  await waitFor(() => expect(getVisibleTexts()).not.toContain(t('common.loading')));
  expect(getVisibleTexts().includes(t('common.unavailableTitle')) && routeName).toBe(false);
  expect(getVisibleTexts().length).toBeGreaterThan(2);
  return {
    routeName,
    englishTexts: findEnglishTexts().filter(text => !USER_TEXTS.includes(text)),
  };
}

async function visitRoleRoutes(app, role, paramsByRouteName) {
  const { navigation } = app.UNSAFE_getByType(RoleTabs).props;
  const results = [];
  await app.press(new RegExp(`^(${ROLES.map(name => t(`account.roles.${name}`)).join('|')})$`));
  await app.press(t(`account.roles.${role}`), 'radio');

  for (const [routeName, params] of Object.entries(paramsByRouteName)) {
    await act(async () => navigation.navigate(routeName, params));
    results.push(await inspectRoute(navigation.getState().routes.at(-1).name));
    await act(async () => navigation.popToTop());
  }
  for (const { name } of app.UNSAFE_getByType(TabBar).props.tabs.toReversed()) {
    await app.press(t(`common.tabs.${name}`), 'tab');
    results.push(await inspectRoute(name));
  }
  return results;
}

it('check 10: every signed-in route is French after a restart', async () => {
  const { person, visitsByRole } = await createRouteVisits();
  const app = await restartInFrench(person);

  const results = [];
  for (const [role, paramsByRouteName] of Object.entries(visitsByRole)) {
    results.push(...(await visitRoleRoutes(app, role, paramsByRouteName)));
  }

  const visitedNames = results.map(({ routeName }) => routeName);
  expect(results.filter(({ englishTexts }) => englishTexts.length > 0)).toEqual([]);
  expect(new Set([...visitedNames, ...SIGNED_OUT_ROUTE_NAMES])).toEqual(new Set(listRouteNames()));
}, 300_000);

it('check 10: the signed-out routes are French after a restart', async () => {
  const app = await restartInFrench(await createTestAccount());
  const { email, password } = createTestLogin();

  await app.press(t('common.tabs.Settings'), 'tab');
  await app.press(t('account.signOut'));
  await app.press(t('account.signOut'));
  await app.findByText(t('account.forgotPassword'));
  const englishTexts = findEnglishTexts();
  await app.press(t('account.createAccount'));
  englishTexts.push(...findEnglishTexts());
  await app.fill(t('account.email'), email);
  await app.fill(t('account.password'), password);
  await app.press(t('common.continue'));
  await app.findByLabelText(t('account.fullName'));
  englishTexts.push(...findEnglishTexts());

  expect(englishTexts).toEqual([]);
});

it('check 10: dates are French after a restart', async () => {
  const customer = await createTestAccount();
  const fileId = await customer.account.files.importFile(createSamplePhoto());
  await customer.saveRecord(
    'documents',
    createDocumentFields({
      vehicleId: await addVehicle(customer),
      fileId,
      expiresOn: '2040-08-15',
    }),
  );
  const app = await restartInFrench(customer);

  await app.press(t('vehicles.tabs.documents'));

  expect(await app.findAllByText(/15 août 2040/)).not.toHaveLength(0);
});

it('check 10: errors are French after a restart', async () => {
  const app = await restartInFrench(await createTestAccount());

  await app.press(t('vehicles.add'));
  await app.press(t('vehicles.save'));

  expect(await app.findAllByText('Ce champ est requis.')).not.toHaveLength(0);
});

it('check 10: notifications are French after a restart', async () => {
  const customer = await createTestAccount();
  const parties = {
    customer,
    vehicleId: await addVehicle(customer),
    ...(await createTestGarage()),
  };
  await restartInFrench(customer);

  await runRepair(parties, 'quoted');

  expect(await waitUntil(() => customer.device.notifier.shownNotifications[0])).toMatchObject({
    title: 'Votre devis est prêt',
  });
});

it('detects the texts of an English screen', async () => {
  const app = renderApp(createTestClient());

  await app.findByLabelText('Password');

  expect(findEnglishTexts()).toContain('Password');
});
