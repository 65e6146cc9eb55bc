import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { AppText } from '../content/AppText';
import { Icon } from '../content/Icon';
import { LabelHeightContext } from './FieldRow';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  errorMessage?: string;
}

/** The label above a form control, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  errorMessage,
  children,
}: FieldFrameProps & { children: ReactNode }) {
  const rowLabels = useContext(LabelHeightContext);

  return (
    <View style={styles.field}>
      <View style={[styles.label, { minHeight: rowLabels?.height }]}>
        <AppText
          variant="label"
          color="muted"
          onLayout={
            rowLabels ? event => rowLabels.reportHeight(event.nativeEvent.layout.height) : undefined
          }
        >
          {label}
        </AppText>
      </View>
      {children}
      {errorMessage ? (
        <View accessible role="alert" aria-live="polite" style={styles.error}>
          <Icon name="alert-circle" size={16} color="danger" />
          <AppText variant="caption" color="danger">
            {errorMessage}
          </AppText>
        </View>
      ) : (
        Boolean(hint) && (
          <AppText variant="caption" color="muted">
            {hint}
          </AppText>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  label: { justifyContent: 'flex-end' },
  error: { flexDirection: 'row', gap: spacing.xs },
});
