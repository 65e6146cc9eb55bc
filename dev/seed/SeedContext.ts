import { HeadlessClient, type NewAccount } from '../client/HeadlessClient';
import type { TestLoginName } from './testLogins';

export interface SeedContext {
  clients: Record<TestLoginName, HeadlessClient>;
  /** Signs up a further account, which the preview does not list. */
  createClient(account: NewAccount): Promise<HeadlessClient>;
  /** Sets every client's clock to ageMs before now, so that commands are dated in the past. */
  setClockAge(ageMs: number): void;
}
