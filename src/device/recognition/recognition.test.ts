import { requireOptionalNativeModule } from 'expo';

import { recogniser } from '.';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));

const engineGives = (recognizeText) =>
  requireOptionalNativeModule.mockImplementation((name) =>
    name === 'ExpoMlkitOcr' ? { recognizeText } : null,
  );
const box = (x, y) => ({ x, y, width: 90, height: 20 });
const line = (text, boundingBox) => ({ text, boundingBox, elements: [] });

it("gathers every block's lines with their boxes, passing over one that Android gave no box", async () => {
  engineGives(async () => ({
    text: 'TOTAL\n*\n42.50',
    blocks: [
      { lines: [line('TOTAL', box(10, 300)), line('*', {})] },
      { lines: [line('42.50', box(400, 302))] },
    ],
  }));
  expect(await recogniser.recognise('file:///r.jpg')).toEqual({
    text: 'TOTAL\n*\n42.50',
    lines: [
      { text: 'TOTAL', ...box(10, 300) },
      { text: '42.50', ...box(400, 302) },
    ],
  });
});

it.each([
  ['ML Kit', []],
  ['Vision', [{ text: '', boundingBox: { x: 0, y: 2000, width: 0, height: 0 }, lines: [] }]],
])('finds nothing on a blank page with %s', async (_, blocks) => {
  engineGives(async () => ({ text: '', blocks }));
  expect(await recogniser.recognise('file:///r.jpg')).toEqual({ text: '', lines: [] });
});

it('finds nothing in a build that lacks the engine', async () => {
  requireOptionalNativeModule.mockReturnValue(null);
  expect(await recogniser.recognise('file:///r.jpg')).toEqual({ text: '', lines: [] });
});

it("passes on the engine's failure", async () => {
  engineGives(() => Promise.reject(new Error('Failed to load image')));
  await expect(recogniser.recognise('file:///gone.jpg')).rejects.toThrow('Failed to load image');
});
