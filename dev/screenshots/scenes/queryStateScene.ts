import type { Scene } from '../Scene';
import { scrollToText } from './scrollToText';

/** Delays a server query for its loading state, then fails it for its error state. */
export const queryStateScene: Scene = {
  name: 'query',
  login: 'customer',
  async run({ phone, t, captureScreen }) {
    await phone.press(t('common.tabs.Find'), 'tab');
    await phone.findText('Kimisagara Motors');
    await phone.page.route(
      /:runQuery/,
      async route => {
        await scrollToText(phone, t('reviews.title'));
        await captureScreen('loading');
        await route.fulfill({ status: 503, json: {} });
      },
      { times: 1 },
    );
    await phone.press(/^Kimisagara Motors/);
    await scrollToText(phone, t('common.retry'));
    await captureScreen('error');
  },
};
