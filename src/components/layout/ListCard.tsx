import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useCardStyles } from './Card';
import { Divider } from './Divider';

/** A card of ListRows, with dividers between them. For a long list, use VirtualList. */
export function ListCard({ children }: { children: ReactNode }) {
  const cardStyles = useCardStyles();
  return (
    <View style={[cardStyles.surface, styles.content]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
