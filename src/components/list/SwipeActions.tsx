import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { MenuItem } from '@/components/feedback/context';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { space } from '@/theme/metrics';
import { themedStyles } from '@/theme/usePalette';

interface Props {
  actions: MenuItem[];
  /** A list reuses a row's view for another record, and it must not arrive open. */
  rowIdentity: string;
  children: (open: boolean) => ReactNode;
}

const ACTION_WIDTH = 76;

export function SwipeActions({ actions, rowIdentity, children }: Props): ReactElement {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  // The buttons are drawn only for the row that is being swiped, which keeps long lists light.
  const [swiped, setSwiped] = useState<string | null>(null);
  const open = swiped === rowIdentity;
  // A swipe has room for the first action and the last, which is where Delete goes.
  const offered = actions.filter((_action, at) => at === 0 || at === actions.length - 1);

  useEffect(() => {
    if (!open) return;
    const methods = swipeable.current;
    return () => methods?.reset();
  }, [open]);

  const renderActions = (): ReactElement => (
    <View style={[styles.actions, { width: offered.length * ACTION_WIDTH }]}>
      {open &&
        offered.map(({ label, icon, danger, onPress }) => (
          <Tappable
            key={label}
            style={[styles.action, danger && styles.danger]}
            onPress={() => {
              swipeable.current?.close();
              return onPress();
            }}
          >
            <Icon icon={icon} tone={danger ? 'danger' : 'primary'} />
            <Text variant="tiny" tone={danger ? 'danger' : 'primary'} centred maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
          </Tappable>
        ))}
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setSwiped(rowIdentity)}
      onSwipeableClose={() => setSwiped(null)}
    >
      {children(open)}
    </Swipeable>
  );
}

const useStyles = themedStyles((palette) => ({
  actions: { flexDirection: 'row' },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    backgroundColor: palette.tint,
  },
  danger: { backgroundColor: palette.dangerTint },
}));
