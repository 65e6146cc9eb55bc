import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { languageSchema } from '../../domain/account/profile';
import { roleSchema } from '../../domain/account/roles';
import { NOTIFICATION_CATEGORIES } from '../../domain/notifications/notificationCategory';

export const THEME_MODES = ['system', 'light', 'dark'] as const;

/** Each field falls back to its default, so a stored value from any release loads. */
export const preferencesSchema = z.object({
  /** null follows the device's language. */
  language: languageSchema.nullable().catch(null),
  themeMode: z.enum(THEME_MODES).catch('system'),
  activeRole: roleSchema.nullable().catch(null),
  mutedCategories: z.array(z.enum(NOTIFICATION_CATEGORIES)).catch([]),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: preferencesSchema.parse({}),
  reducers: {
    updatePreferences: (state, action: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});
