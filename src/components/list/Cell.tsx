import { createContext, useContext, type ReactElement, type RefObject } from 'react';
import { View, type ViewProps } from 'react-native';

/** How many items the list has now. */
export const ItemCount = createContext<RefObject<number>>({ current: Infinity });

/** FlashList throws when a row reports its size after the list has shrunk past it, so that report is dropped. */
export function Cell({ index, onLayout, ...rest }: ViewProps & { index: number }): ReactElement {
  const count = useContext(ItemCount);
  return <View {...rest} onLayout={(event) => index < count.current && onLayout?.(event)} />;
}
