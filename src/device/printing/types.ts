import type { StoredPath } from '@/domain/common/types';

export interface Printer {
  /**
   * Prints to A4 at `pathWithoutExtension`, and returns the whole path. A phone writes a PDF. A browser
   * keeps the page itself, and makes the PDF in its own print dialog when the page is previewed or shared.
   */
  print(html: string, pathWithoutExtension: StoredPath): Promise<StoredPath>;
  /** Shows what `print` made. `unavailable` means that the phone has nothing to show it with. */
  preview(path: StoredPath): Promise<'shown' | 'unavailable'>;
}
