import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { fileAt, moveInto } from '@/device/files/phoneStorage';

import { PAGE_MM } from './page';
import type { Printer } from './types';

const points = (mm: number): number => Math.round((mm / 25.4) * 72);
const MARGIN = points(PAGE_MM.margin);
const PDF = { mimeType: 'application/pdf' };

export const printer: Printer = {
  async print(html, pathWithoutExtension) {
    const path = `${pathWithoutExtension}.pdf`;
    const { uri } = await printToFileAsync({
      html,
      width: points(PAGE_MM.width),
      height: points(PAGE_MM.height),
      // iOS takes its margins from here, and Android from the page's `@page` rule.
      margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN },
      // Otherwise Android prints at the phone's own text size.
      textZoom: 100,
    });
    await moveInto(new File(uri), path);
    return path;
  },

  async preview(path) {
    const file = fileAt(path);
    if (!(await file.canPreview(PDF))) return 'unavailable';
    await file.preview(PDF);
    return 'shown';
  },
};
