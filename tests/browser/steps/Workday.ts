import { randomInt } from 'node:crypto';
import { launchBrowser } from '../../../dev/browser/launchBrowser';
import { PreviewPhone } from '../../../dev/browser/PreviewPhone';
import { ROLES } from '../../../domain/account/roles';
import { createI18n } from '../../../src/i18n/createI18n';
import { createId } from '../../../src/utils/createId';

/** Five signed-out phones in one browser, one per role, with the language and network that they share. */
export class Workday {
  /** Tests share a database, so each day has its own SKU and is far from other tests' businesses. */
  sku = createId();
  position = { lat: -randomInt(10, 60), lng: randomInt(-170, 170) };
  phones = {};

  constructor({ language, isNetworkIntermittent }) {
    this.language = language;
    this.isNetworkIntermittent = isNetworkIntermittent;
    this.t = createI18n(language).t;
  }

  async openPhones() {
    this.browser = await launchBrowser();
    await Promise.all(ROLES.map(role => this.openPhone(role)));
  }

  /** The garage is about 2 km north of the other phones. */
  async openPhone(role) {
    const phone = await PreviewPhone.open(this.browser, { locale: this.language });
    const latitudeOffset = role === 'owner' ? 0.02 : 0;
    await phone.setPosition({ ...this.position, lat: this.position.lat + latitudeOffset });
    this.phones[role] = phone;
  }

  async closePhones() {
    for (const phone of Object.values(this.phones)) {
      await phone.close();
    }
    await this.browser.close();
  }

  getConsoleErrors() {
    return Object.values(this.phones).flatMap(phone => phone.consoleErrors);
  }

  /** Runs actions that the Outbox can queue. On an intermittent network, the phone is offline meanwhile. */
  runQueued = async (phone, runActions) => {
    await phone.setFault('offline', this.isNetworkIntermittent);
    await runActions();
    await phone.setFault('offline', false);
    await phone.waitForSync();
  };

  /** Starts on Home. */
  openNotification = (phone, type) =>
    phone.pressEach(
      this.t('notifications.title'),
      new RegExp(this.t(`notifications.types.${type}`)),
    );

  closeScreens = (phone, screenCount) =>
    phone.pressEach(...Array(screenCount).fill(this.t('common.back')));
}
