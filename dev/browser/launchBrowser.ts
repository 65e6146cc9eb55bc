import { chromium, type Browser } from 'playwright-core';
import { findExecutable } from '../scripts/lib/processes';

export function launchBrowser(extraArguments: string[] = []): Promise<Browser> {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome'].map(findExecutable).find(Boolean);
  if (!executablePath) {
    throw new Error('chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return chromium.launch({
    executablePath,
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--font-render-hinting=none',
      // Each window would spend a second of CPU on its invisible address bar.
      '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup,WebUIOmniboxFullPopup,PreloadTopChromeWebUI',
      ...extraArguments,
    ],
  });
}
