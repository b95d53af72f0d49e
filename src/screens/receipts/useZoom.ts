import { useRef, useState } from 'react';
import { Animated } from 'react-native';

import { glideTo } from '@/theme/glide';

import { keptInFrame, WHOLE, type Size, type Zoom } from './zoom';

type Move = (change: (zoom: Zoom) => Zoom) => void;

interface Zooming {
  drawn: Record<keyof Zoom, Animated.Value>;
  /** At once, as under a finger. */
  follow: Move;
  glide: Move;
}

const PARTS = ['scale', 'x', 'y'] as const;

export function useZoom(photo: Size, frame: Size): Zooming {
  const zoom = useRef(WHOLE);
  const [drawn] = useState(() => ({
    scale: new Animated.Value(WHOLE.scale),
    x: new Animated.Value(WHOLE.x),
    y: new Animated.Value(WHOLE.y),
  }));

  function move(change: (zoom: Zoom) => Zoom, draw: (value: Animated.Value, to: number) => void): void {
    zoom.current = keptInFrame(change(zoom.current), photo, frame);
    for (const part of PARTS) draw(drawn[part], zoom.current[part]);
  }

  return {
    drawn,
    follow: (change) => move(change, (value, to) => value.setValue(to)),
    glide: (change) => move(change, (value, to) => glideTo(value, to).start()),
  };
}
