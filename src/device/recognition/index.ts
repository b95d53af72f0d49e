import { requireOptionalNativeModule } from 'expo';
import type { recognizeText } from 'expo-mlkit-ocr';

import type { Recogniser } from './types';

export const recogniser: Recogniser = {
  async recognise(imageUri) {
    // Importing the package itself throws where its native half is missing, as in Expo Go.
    const engine = requireOptionalNativeModule<{ recognizeText: typeof recognizeText }>('ExpoMlkitOcr');
    if (!engine) return { text: '', lines: [] };

    // For an upright picture, both engines give pixels from the top left. Android may give an empty box.
    const { text, blocks } = await engine.recognizeText(imageUri);
    const lines = blocks
      .flatMap((block) => block.lines)
      .filter(({ boundingBox }) => boundingBox.height > 0)
      .map((line) => ({ text: line.text, ...line.boundingBox }));
    return { text, lines };
  },
};
