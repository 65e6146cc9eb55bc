import type { Translation } from '../Translation';
import type { en } from './en';

export const rw: Translation<typeof en> = {
  errors: {},
  changes: {},
};
