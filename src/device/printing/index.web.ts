import { files } from '@/device/files';

import { PAGE_EXTENSION, showPage } from './showPage';
import type { Printer } from './types';

export const printer: Printer = {
  async print(html, pathWithoutExtension) {
    const path = pathWithoutExtension + PAGE_EXTENSION;
    await files.write(path, html);
    return path;
  },

  async preview(path) {
    await showPage(path);
    return 'shown';
  },
};
