import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { radius, shadow, size, space } from '@/theme/metrics';
import { motion } from '@/theme/motion';
import { themedStyles } from '@/theme/usePalette';

import type { ToastRequest } from './context';

/** It sits between the top bar's buttons and lets taps through, so it never holds the builder up. */
export function Toast({
  message,
  failed,
  action,
  onGone,
  onDone,
}: ToastRequest & { onDone: () => void }): ReactElement {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + space.xs;
  const lingers = failed || action !== undefined;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(onDone, lingers ? motion.toastToActOn : motion.toast);
    return () => clearTimeout(timer);
  }, [message, lingers, onDone]);
  useEffect(() => onGone, [onGone]);

  return (
    <View style={[styles.frame, { top }]}>
      <View role={failed ? 'alert' : 'status'} style={styles.toast}>
        <View style={styles.words}>
          <Icon icon={failed ? CircleAlert : CircleCheck} tone={failed ? 'danger' : 'primary'} />
          <Text variant="label" style={styles.message}>
            {message}
          </Text>
        </View>
        {action && (
          <Button
            look="plain"
            label={action.label}
            onPress={async () => {
              await action.onPress();
              onDone();
            }}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: {
    position: 'absolute',
    left: size.touch + space.xs,
    right: size.touch + space.xs,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.card + 4,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.dark ? palette.tint : palette.card,
    boxShadow: shadow.floating,
    pointerEvents: 'box-none',
  },
  words: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
}));
