import type { Browser, BrowserContextOptions, Locator, Page } from 'playwright-core';
import type { Position } from '../../domain/records/fieldSchemas';
import type { PickedFile } from '../../src/platform/files';
import type { Credentials } from '../../src/services/auth/credentials';
import { getPorts, LOOPBACK_HOST } from '../emulators/ports';
import type { DeviceFault } from '../preview/previewControls';

type ControlRole = 'button' | 'tab' | 'radio' | 'checkbox' | 'switch';

const ACTION_TIMEOUT_MS = 30_000;
const UNSUBSCRIBE_DELAY_MS = 400;

/** Runs in the page. */
function adoptStyleSheet(css: string): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(css);
  document.adoptedStyleSheets.push(styleSheet);
}

/** Drives one preview tab as a user would. A string matches a whole label; a RegExp matches a part. */
export class PreviewPhone {
  readonly consoleErrors: string[] = [];

  private constructor(readonly page: Page) {
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    page.on('pageerror', error => this.consoleErrors.push(String(error.stack)));
    page.on('console', message => {
      // The browser logs every HTTP error status, including the expected ones.
      if (message.type() === 'error' && !message.text().startsWith('Failed to load resource')) {
        this.consoleErrors.push(message.text());
      }
    });
  }

  static async open(browser: Browser, options: BrowserContextOptions = {}): Promise<PreviewPhone> {
    const phone = new PreviewPhone(
      await browser.newPage({
        viewport: { width: 360, height: 800 },
        reducedMotion: 'reduce',
        ...options,
      }),
    );
    await phone.page.goto(`http://${LOOPBACK_HOST}:${getPorts().preview}/phone.html`);
    await phone.page.getByRole('button').first().waitFor();
    return phone;
  }

  async signIn({ email, password }: Credentials): Promise<void> {
    await this.page.evaluate(credentials => window.previewControls?.signIn(credentials), {
      email,
      password,
    });
    await this.waitForSync();
  }

  async waitForSync(): Promise<void> {
    await this.page.waitForFunction(() => window.previewControls?.isSynced());
  }

  setFault(fault: DeviceFault, isActive = true): Promise<void> {
    return this.page.evaluate(
      options => window.previewControls?.setFault(options.fault, options.isActive),
      { fault, isActive },
    );
  }

  /** The style sheet also applies after restartApp. */
  async addStyleSheet(css: string): Promise<void> {
    await this.page.addInitScript(adoptStyleSheet, css);
    await this.page.evaluate(adoptStyleSheet, css);
  }

  setPosition(position: Position): Promise<void> {
    return this.page.evaluate(value => window.previewControls?.setPosition(value), position);
  }

  /** Unsubscribes first: the emulator keeps a closed tab's listeners, and they slow every later write. */
  async close(): Promise<void> {
    await this.setFault('offline');
    await this.page.waitForTimeout(UNSUBSCRIBE_DELAY_MS);
    await this.page.close();
  }

  async restartApp(): Promise<void> {
    await this.page.reload();
  }

  /** Presses the first matching control, in the open sheet when there is one. */
  async press(name: string | RegExp, role: ControlRole = 'button'): Promise<void> {
    const control = this.page.getByRole(role, { name, exact: true });
    await this.filterInteractive(control).first().click();
  }

  async pressEach(...buttonNames: (string | RegExp)[]): Promise<void> {
    for (const name of buttonNames) {
      await this.press(name);
    }
  }

  async fill(label: string, text: string): Promise<void> {
    await this.filterInteractive(this.page.getByLabel(label, { exact: true }))
      .first()
      .fill(text);
  }

  /** Presses a control that opens the file dialog, and selects the file. */
  async pickFile(buttonName: string, file: PickedFile): Promise<void> {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.press(buttonName),
    ]);
    await chooser.setFiles({
      name: file.name ?? 'file',
      mimeType: file.mimeType ?? '',
      buffer: Buffer.from(file.uri.split(',')[1] ?? '', 'base64'),
    });
  }

  /** Waits until the text is visible, and returns its element's whole text. */
  findText(text: string | RegExp): Promise<string> {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).first().innerText();
  }

  /** Excludes busy controls, inactive tabs and screens, and everything behind an open sheet. */
  private filterInteractive(locator: Locator): Locator {
    const isInSheet = 'ancestor::*[@aria-modal="true"]';
    const isUncovered = 'not(//*[@aria-modal="true"] or ancestor::*[@aria-hidden="true"])';
    return locator
      .filter({ visible: true })
      .locator(`xpath=self::*[not(@aria-busy="true")][${isInSheet} or ${isUncovered}]`);
  }
}
