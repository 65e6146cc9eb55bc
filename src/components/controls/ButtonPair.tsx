import { StyleSheet, View } from 'react-native';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { Button, type LabelledAction } from './Button';

interface ButtonPairProps {
  secondary: LabelledAction;
  primary: LabelledAction & { isDisabled?: boolean };
}

/** The primary button takes the width that the secondary one leaves. */
export function ButtonPair({ secondary, primary }: ButtonPairProps) {
  return (
    <Row>
      <View style={styles.secondary}>
        <Button variant="secondary" {...secondary} />
      </View>
      <Column flex={1}>
        <Button {...primary} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ secondary: { maxWidth: '48%' } });
