export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are how far the photo's centre is from the frame's. */
export interface Zoom {
  scale: number;
  x: number;
  y: number;
}

export const WHOLE: Zoom = { scale: 1, x: 0, y: 0 };
export const MOST_ZOOM = 8;

/** The size at which the whole photo just fits. */
export function fitted(photo: Size, frame: Size): Size {
  const scale = Math.min(frame.width / photo.width, frame.height / photo.height);
  return { width: photo.width * scale, height: photo.height * scale };
}

/** Moves the photo back so that no edge comes further into the frame than it has to. */
export function keptInFrame({ scale, x, y }: Zoom, photo: Size, frame: Size): Zoom {
  const slackX = Math.max(0, (photo.width * scale - frame.width) / 2);
  const slackY = Math.max(0, (photo.height * scale - frame.height) / 2);
  return { scale, x: Math.min(slackX, Math.max(-slackX, x)), y: Math.min(slackY, Math.max(-slackY, y)) };
}

/** What is under the point, measured from the frame's centre, stays under it. */
export function zoomedAbout(from: Zoom, factor: number, pointX: number, pointY: number): Zoom {
  const scale = Math.min(MOST_ZOOM, Math.max(1, from.scale * factor));
  const change = scale / from.scale;
  return { scale, x: pointX - (pointX - from.x) * change, y: pointY - (pointY - from.y) * change };
}
