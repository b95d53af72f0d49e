import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { Photos, PreparedLogo } from '@/device/photos/types';
import type { Recogniser, Recognition } from '@/device/recognition/types';
import { scratchFolder } from '@testing/scratch';

/** A file such as a picker gives. Its content only has to be told apart from others. */
export function pictureHolding(content: string | Uint8Array): string {
  const file = join(scratchFolder(), 'picture.jpg');
  writeFileSync(file, content);
  return pathToFileURL(file).href;
}

export class StandInPhotos implements Photos {
  denied = false;
  /** What the camera or library gives next. Empty cancels. */
  next: string[] = [];
  /** What Android holds from before the app was killed. */
  pending: string[] = [];

  async cameraDenied(): Promise<boolean> {
    return this.denied;
  }

  async take(): Promise<{ denied: boolean; uris: string[] }> {
    return { denied: this.denied, uris: this.denied ? [] : this.next.splice(0, 1) };
  }

  async choose(howMany: 'one' | 'several'): Promise<string[]> {
    return this.next.splice(0, howMany === 'one' ? 1 : this.next.length);
  }

  async recover(): Promise<string[]> {
    return this.pending.splice(0);
  }

  async prepareReceipt(uri: string): Promise<string> {
    return uri;
  }

  async prepareLogo(uri: string): Promise<PreparedLogo> {
    return { uri, extension: 'png' };
  }

  async openSettings(): Promise<void> {}
}

export class StandInRecogniser implements Recogniser {
  /** A promise here makes reading slow, or makes it fail. */
  text: string | Promise<string> = 'TOTAL 42.50 12/03/2025';

  async recognise(): Promise<Recognition> {
    const text = await this.text;
    const lines = text.split('\n').filter(Boolean);
    return {
      text,
      lines: lines.map((line, row) => ({
        text: line,
        x: 10,
        y: row * 30,
        width: line.length * 12,
        height: 20,
      })),
    };
  }
}
