import { addressOf, blobAt, forgetAddress } from '@/device/common/blobs';
import { chooseFiles } from '@/device/common/dom';
import { showSettingsHelp } from '@/device/common/settingsHelp';

import { preparing, type Picture } from './prepare';
import type { Photos } from './types';

async function openPicture(uri: string): Promise<Picture> {
  const file = blobAt(uri);
  // Decoding applies the photo's rotation tag.
  const bitmap = await createImageBitmap(file);
  return {
    width: bitmap.width,
    height: bitmap.height,
    mayBeTransparent: file.type !== 'image/jpeg',
    async save({ width, format, quality }) {
      const height = Math.max(1, Math.round((bitmap.height * width) / bitmap.width));
      const canvas = new OffscreenCanvas(width, height);
      const context = canvas.getContext('2d');
      if (!context) throw new Error('The browser has no room to draw this picture.');
      if (format === 'jpg') {
        // A JPEG would turn see-through paper black.
        context.fillStyle = 'white';
        context.fillRect(0, 0, width, height);
      }
      context.imageSmoothingQuality = 'high';
      context.drawImage(bitmap, 0, 0, width, height);
      const saved = await canvas.convertToBlob({
        type: format === 'png' ? 'image/png' : 'image/jpeg',
        quality,
      });
      return { uri: addressOf(saved), bytes: saved.size };
    },
    discard: forgetAddress,
    close: () => bitmap.close(),
  };
}

async function cameraDenied(): Promise<boolean> {
  return (await navigator.permissions.query({ name: 'camera' })).state === 'denied';
}

export const photos: Photos = {
  ...preparing(openPicture),
  cameraDenied,

  async take() {
    if (await cameraDenied()) return { denied: true, uris: [] };
    const taken = await chooseFiles({ accept: 'image/*', capture: 'environment' });
    return { denied: false, uris: taken.map(addressOf) };
  },

  choose: async (howMany) =>
    (await chooseFiles({ accept: 'image/*', multiple: howMany === 'several' })).map(addressOf),

  recover: async () => [],
  openSettings: async () => showSettingsHelp(),
};
