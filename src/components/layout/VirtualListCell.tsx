import { createContext, useContext } from 'react';
import { View, type ViewProps } from 'react-native';

export const ItemCountRefContext = createContext({ current: 0 });

/** A layout event can arrive after its row is removed, and FlashList then throws "index out of bounds". */
export function VirtualListCell({ index, onLayout, ...viewProps }: ViewProps & { index: number }) {
  const itemCountRef = useContext(ItemCountRefContext);
  return (
    <View
      {...viewProps}
      onLayout={event => {
        if (index < itemCountRef.current) {
          onLayout?.(event);
        }
      }}
    />
  );
}
