import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { AppText } from '../content/AppText';
import { Icon } from '../content/Icon';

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
  return (
    <View style={styles.field}>
      <AppText variant="label" color="muted">
        {label}
      </AppText>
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
  error: { flexDirection: 'row', gap: spacing.xs },
});
