import { useTranslation } from 'react-i18next';
import { LANGUAGES, type Language } from '../../../domain/account/profile';
import { OptionSheet } from '../../components/overlays/OptionSheet';
import { usePreferences } from '../../hooks/usePreferences';
import { LANGUAGE_NAMES } from '../../i18n/createI18n';

const LANGUAGE_OPTIONS = LANGUAGES.map(language => ({
  value: language,
  label: LANGUAGE_NAMES[language],
}));

interface LanguageSheetProps {
  onChange?(language: Language): void;
  onClose(): void;
}

export function LanguageSheet({ onChange, onClose }: LanguageSheetProps) {
  const { t, i18n } = useTranslation();
  const { updatePreferences } = usePreferences();

  function selectLanguage(language: Language) {
    updatePreferences({ language });
    onChange?.(language);
  }

  return (
    <OptionSheet
      title={t('account.language')}
      options={LANGUAGE_OPTIONS}
      value={i18n.language as Language}
      onChange={selectLanguage}
      onClose={onClose}
    />
  );
}
