import { memo } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';

export const Divider = memo(function DividerContent() {
  return <View style={useStyles().divider} />;
});

const useStyles = createStyles(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.border },
}));
