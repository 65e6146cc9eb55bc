import { launchBrowser } from '../../dev/browser/launchBrowser';
import { PreviewPhone } from '../../dev/browser/PreviewPhone';
import { registerCleanup } from './cleanup';

/** Opens a preview tab that is signed in to the client's account. A console error fails the test. */
export async function openPreviewPhone(client) {
  const browser = await launchBrowser();
  registerCleanup(() => browser.close());
  const phone = await PreviewPhone.open(browser);
  registerCleanup(() => expect(phone.consoleErrors).toEqual([]));
  await phone.signIn(client.login);
  return phone;
}
