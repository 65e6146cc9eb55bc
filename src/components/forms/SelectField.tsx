import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { AppText } from '../content/AppText';
import { Icon, type IconName } from '../content/Icon';
import { Touchable } from '../controls/Touchable';
import { Column } from '../layout/Column';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { useInputStyles } from './useInputStyles';

interface SelectFieldProps extends FieldFrameProps {
  valueText: string | null;
  placeholder?: string;
  icon?: IconName;
  onPress(): void;
}

/** A field that opens a picker. */
export function SelectField({
  valueText,
  placeholder,
  icon = 'chevron-down',
  onPress,
  ...frameProps
}: SelectFieldProps) {
  const { t } = useTranslation();
  const styles = useInputStyles();

  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={frameProps.label}
        aria-valuetext={valueText ?? undefined}
        onPress={openPicker}
        style={[styles.box, Boolean(frameProps.errorMessage) && styles.invalidBox]}
      >
        <Column flex={1}>
          <AppText color={valueText ? 'text' : 'muted'}>
            {valueText ?? placeholder ?? t('common.choose')}
          </AppText>
        </Column>
        <Icon name={icon} color="muted" />
      </Touchable>
    </FieldFrame>
  );
}
