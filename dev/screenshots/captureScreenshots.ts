import { parseArgs } from 'node:util';
import type { Browser } from 'playwright-core';
import { createI18n } from '../../src/i18n/createI18n';
import { launchBrowser } from '../browser/launchBrowser';
import { PreviewPhone } from '../browser/PreviewPhone';
import { runScript } from '../scripts/lib/processes';
import { TEST_LOGINS } from '../seed/testLogins';
import { createTextScaleCss } from './createTextScaleCss';
import { findScreenDefects } from './findScreenDefects';
import { findSplitWords } from './findSplitWords';
import { listRouteNames } from './listRouteNames';
import type { Scene } from './Scene';
import { SCENE_GROUPS } from './scenes';

const OUTPUT_DIRECTORY = 'screenshots';
/** Covers a press animation and the button's double-tap interval. */
const SETTLE_DELAY_MS = 450;

const VARIANTS = {
  en: { language: 'en', colorScheme: 'light', width: 360, textScale: 1 },
  dark: { language: 'en', colorScheme: 'dark', width: 360, textScale: 1 },
  fr: { language: 'fr', colorScheme: 'light', width: 320, textScale: 1 },
  rw: { language: 'rw', colorScheme: 'light', width: 360, textScale: 1 },
  large: { language: 'en', colorScheme: 'light', width: 360, textScale: 1.3 },
} as const;

const capturedRouteNames = new Set<string>();

/** Returns the scene's defects. */
async function captureScene(
  browser: Browser,
  variantName: keyof typeof VARIANTS,
  scene: Scene,
): Promise<string[]> {
  const { language, colorScheme, width, textScale } = VARIANTS[variantName];
  const phone = await PreviewPhone.open(browser, {
    locale: language,
    colorScheme,
    viewport: { width, height: 800 },
    deviceScaleFactor: 2,
  });
  await phone.addStyleSheet(createTextScaleCss(textScale));
  const defects: string[] = [];

  async function captureScreen(name: string): Promise<void> {
    await phone.page.waitForTimeout(SETTLE_DELAY_MS);
    await phone.page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${variantName}/${scene.name}-${name}.png`,
    });
    // React Navigation sets document.title to the focused route's name.
    capturedRouteNames.add(await phone.page.title());
    const screenDefects = [
      ...(await phone.page.evaluate(findScreenDefects)),
      ...(await phone.page.evaluate(findSplitWords)).map(
        word => `word split across lines: ${word}`,
      ),
    ];
    defects.push(...screenDefects.map(defect => `${name}: ${defect}`));
  }

  try {
    if (scene.login) {
      await phone.signIn(TEST_LOGINS[scene.login]);
    }
    await scene.run({ phone, t: createI18n(language).t, captureScreen });
  } catch (error) {
    defects.push(String(error));
    await captureScreen('failure');
  }
  await phone.close();
  return [...defects, ...phone.consoleErrors];
}

function reportDefects(title: string, defects: string[]): void {
  console.log([title, ...defects].join('\n  '));
  if (defects.length > 0) {
    process.exitCode = 1;
  }
}

runScript(async () => {
  const { values } = parseArgs({
    options: {
      scene: { type: 'string', default: '' },
      variant: { type: 'string', multiple: true, default: Object.keys(VARIANTS) },
    },
  });
  const browser = await launchBrowser();

  for (const variantName of values.variant as (keyof typeof VARIANTS)[]) {
    await Promise.all(
      SCENE_GROUPS.map(async scenes => {
        for (const scene of scenes.filter(({ name }) => new RegExp(values.scene).test(name))) {
          reportDefects(
            `${variantName}/${scene.name}`,
            await captureScene(browser, variantName, scene),
          );
        }
      }),
    );
  }
  await browser.close();

  if (values.scene === '') {
    const missingNames = listRouteNames().filter(name => !capturedRouteNames.has(name));
    reportDefects(
      `${capturedRouteNames.size} routes captured`,
      missingNames.map(name => `route without a capture: ${name}`),
    );
  }
});
