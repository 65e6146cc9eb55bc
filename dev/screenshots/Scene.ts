import type { TFunction } from 'i18next';
import { PreviewPhone } from '../browser/PreviewPhone';
import type { TestLoginName } from '../seed/testLogins';

export interface SceneContext {
  phone: PreviewPhone;
  /** Translates into the variant's language, so that one scene serves every variant. */
  t: TFunction;
  captureScreen(name: string): Promise<void>;
}

/** Scenes share one seeded database, so a scene goes offline before it changes anything. */
export interface Scene {
  name: string;
  /** Omitted for a scene that starts signed out. */
  login?: TestLoginName;
  run(context: SceneContext): Promise<void>;
}
