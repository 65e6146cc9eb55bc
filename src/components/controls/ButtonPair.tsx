import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { Button, type LabelledAction } from './Button';

const MIN_PRIMARY_WIDTH = 132;

interface ButtonPairProps {
  secondary: LabelledAction;
  primary: LabelledAction & { isDisabled?: boolean };
}

/** The primary button takes the width that the secondary one leaves, or moves above it when that is too little. */
export function ButtonPair({ secondary, primary }: ButtonPairProps) {
  return (
    <View style={styles.pair}>
      <View style={styles.secondary}>
        <Button variant="secondary" isPaired {...secondary} />
      </View>
      <View style={styles.primary}>
        <Button isPaired {...primary} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.sm },
  // The secondary button grows noticeably only when it is alone on its line.
  secondary: { flexGrow: 1, minWidth: 84, maxWidth: '100%' },
  primary: { flexGrow: 100, flexBasis: MIN_PRIMARY_WIDTH },
});
