import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { Animated, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';

import { IconButton } from '@/components/Button';
import { useBottomClearance } from '@/components/Screen';
import { radius, shadow, space } from '@/theme/metrics';
import { themedStyles } from '@/theme/usePalette';

import { useZoom } from './useZoom';
import { MOST_ZOOM, zoomedAbout, type Size } from './zoom';

const BUTTON_STEP = 2;
const DOUBLE_TAP_STEP = 3;
// iOS decodes a picture at the size of its view, so the view is made large and shown small to stay sharp.
const OVERSIZE = 3;

interface Props {
  uri: string;
  /** Its size when the whole of it shows. */
  photo: Size;
  frame: Size;
}

export function ZoomablePhoto({ uri, photo, frame }: Props): ReactElement {
  const styles = useStyles();
  const bottom = useBottomClearance();
  const { drawn, follow, glide } = useZoom(photo, frame);

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) =>
      follow((zoom) => zoomedAbout(zoom, scaleChange, focalX - frame.width / 2, focalY - frame.height / 2)),
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) =>
      follow(({ scale, x, y }) => ({ scale, x: x + changeX, y: y + changeY })),
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: space.lg,
    onActivate: ({ x, y }) =>
      glide((zoom) =>
        zoomedAbout(
          zoom,
          zoom.scale > 1 ? 1 / MOST_ZOOM : DOUBLE_TAP_STEP,
          x - frame.width / 2,
          y - frame.height / 2,
        ),
      ),
  });
  const gestures = useSimultaneousGestures(pinch, pan, doubleTap);
  const step = (factor: number): void => glide((zoom) => zoomedAbout(zoom, factor, 0, 0));

  const placed = {
    transform: [
      { translateX: drawn.x },
      { translateY: drawn.y },
      { scale: drawn.scale },
      { scale: 1 / OVERSIZE },
    ],
  };
  const [width, height] = [photo.width * OVERSIZE, photo.height * OVERSIZE];
  const centred = { width, height, left: (frame.width - width) / 2, top: (frame.height - height) / 2 };

  return (
    <>
      <GestureDetector gesture={gestures}>
        <View collapsable={false} style={styles.frame}>
          <Animated.Image
            accessible
            aria-label="Photo of the receipt"
            source={{ uri }}
            resizeMethod="none"
            style={[styles.photo, centred, placed]}
          />
        </View>
      </GestureDetector>
      <View style={[styles.buttons, { bottom }]}>
        <IconButton icon={ZoomOut} label="Zoom out" repeatable onPress={() => step(1 / BUTTON_STEP)} />
        <IconButton icon={ZoomIn} label="Zoom in" repeatable onPress={() => step(BUTTON_STEP)} />
      </View>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { position: 'absolute', inset: 0, overflow: 'hidden' },
  photo: { position: 'absolute', pointerEvents: 'none' },
  buttons: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
    boxShadow: shadow.floating,
  },
}));
