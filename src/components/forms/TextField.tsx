import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { AppText } from '../content/AppText';
import { Icon } from '../content/Icon';
import { Touchable } from '../controls/Touchable';
import { useTheme } from '../theme/ThemeContext';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { useInputStyles } from './useInputStyles';

const INPUT_PROPS_BY_KIND = {
  text: { autoCapitalize: 'sentences' },
  name: { autoCapitalize: 'words', autoCorrect: false },
  note: { autoCapitalize: 'sentences', multiline: true },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  // An iOS number pad has no return key; returnKeyType adds one above it.
  integer: { inputMode: 'numeric', returnKeyType: 'done' },
  decimal: { inputMode: 'decimal', returnKeyType: 'done' },
  phone: { inputMode: 'tel', returnKeyType: 'done', autoComplete: 'tel' },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false, autoComplete: 'email' },
  password: { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'current-password' },
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps extends FieldFrameProps, Omit<TextInputProps, 'style'> {
  /** Selects the keyboard, capitalisation and autofill. */
  kind?: keyof typeof INPUT_PROPS_BY_KIND;
  unit?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  errorMessage,
  kind = 'text',
  unit,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);

  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage}>
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          Boolean(errorMessage) && styles.invalidBox,
        ]}
      >
        <TextInput
          {...INPUT_PROPS_BY_KIND[kind]}
          {...inputProps}
          aria-label={label}
          secureTextEntry={kind === 'password' && !isPasswordVisible}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.mutedText}
          style={[styles.input, kind === 'note' && styles.multilineInput]}
          onFocus={() => setIsFocused(true)}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {Boolean(unit) && <AppText color="muted">{unit}</AppText>}
        {kind === 'password' && (
          <Touchable
            aria-label={t(isPasswordVisible ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            style={styles.accessoryButton}
          >
            <Icon name={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'} color="muted" />
          </Touchable>
        )}
      </View>
    </FieldFrame>
  );
}
