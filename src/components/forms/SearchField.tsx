import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { Icon } from '../content/Icon';
import { Touchable } from '../controls/Touchable';
import { useTheme } from '../theme/ThemeContext';
import { useInputStyles } from './useInputStyles';

interface SearchFieldProps {
  /** Also the accessibility label. */
  placeholder: string;
  value: string;
  autoFocus?: boolean;
  onChangeText(text: string): void;
}

export function SearchField({ placeholder, value, autoFocus, onChangeText }: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useInputStyles();

  return (
    <View style={styles.box}>
      <Icon name="search-outline" size={18} color="muted" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.mutedText}
        value={value}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <Touchable
          aria-label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
          style={styles.accessoryButton}
        >
          <Icon name="close-circle" color="muted" />
        </Touchable>
      )}
    </View>
  );
}
