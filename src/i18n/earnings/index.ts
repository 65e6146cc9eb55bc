import type { Language } from '../../../domain/account/profile';
import { en } from './en';
import { fr } from './fr';
import { rw } from './rw';

export const earningsTranslations: Record<Language, typeof en> = { en, fr, rw };
