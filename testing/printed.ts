import { printDocument } from '@/features/documents/printing';
import { loadPrintable } from '@/features/documents/view';

import type { TestServices } from './services';

/** Prints a document, and gives its file, its HTML, and its words with single spaces between them. */
export async function printed(services: TestServices, documentId: string) {
  const path = await printDocument(services, await loadPrintable(services, documentId));
  const { html } = services.printer.printed.at(-1)!;
  const text = html
    .slice(html.indexOf('<body>'))
    .replace(/<[^>]*>/g, ' ')
    .replace(/&#(\d+);/g, (_entity, code: string) => String.fromCharCode(Number(code)))
    .replace(/\s+/g, ' ');
  return { path, html, text };
}
