import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { languageSchema } from '../../domain/account/profile';
import { ThemeProvider } from '../components/theme/ThemeProvider';
import { usePreferences } from '../hooks/usePreferences';
import { usePlatform } from '../hooks/useServices';
import { createI18n } from '../i18n/createI18n';

/** Applies the stored language and theme. */
export function PreferencesProvider({ children }: { children: ReactNode }) {
  const { getDeviceLocale } = usePlatform();
  const { preferences } = usePreferences();
  const language =
    preferences.language ?? languageSchema.catch('en').parse(getDeviceLocale().split('-')[0]);
  const [i18n] = useState(() => createI18n(language));

  useEffect(() => {
    if (i18n.language !== language) {
      i18n.changeLanguage(language);
    }
  }, [i18n, language]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider mode={preferences.themeMode}>{children}</ThemeProvider>
    </I18nextProvider>
  );
}
