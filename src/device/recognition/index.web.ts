import type { Worker } from 'tesseract.js';

import { blobAt } from '@/device/common/blobs';

import type { Recogniser } from './types';

// The build copies Tesseract's files here. Left to itself, it would download them.
const SERVED_AT = '/tesseract';

async function startWorker(): Promise<Worker> {
  const { createWorker, OEM } = await import('tesseract.js');
  const worker = await new Promise<Worker>((resolve, reject) => {
    createWorker('eng', OEM.LSTM_ONLY, {
      workerPath: `${SERVED_AT}/worker.min.js`,
      corePath: `${SERVED_AT}/tesseract-core-simd-lstm.wasm.js`,
      langPath: SERVED_AT,
      workerBlobURL: false,
      cacheMethod: 'none',
      // The only place where a failure to load the language is reported.
      errorHandler: reject,
    }).then(resolve, reject);
  });
  // Its remarks on a noisy photo would otherwise be logged as errors.
  await worker.setParameters({ user_defined_dpi: '300', debug_file: '/dev/null' });
  return worker;
}

let started: Promise<Worker> | undefined;

export const recogniser: Recogniser = {
  async recognise(imageUri) {
    started ??= startWorker().catch((cause: unknown) => {
      started = undefined;
      throw new Error('Text recognition could not start.', { cause });
    });
    const { data } = await (await started).recognize(blobAt(imageUri), {}, { text: true, blocks: true });
    const lines = (data.blocks ?? [])
      .flatMap((block) => block.paragraphs)
      .flatMap((paragraph) => paragraph.lines)
      .map(({ text, bbox: { x0, y0, x1, y1 } }) => ({
        text: text.trim(),
        x: x0,
        y: y0,
        width: x1 - x0,
        height: y1 - y0,
      }))
      .filter(({ text }) => text !== '');
    return { text: data.text.trim(), lines };
  },
};
