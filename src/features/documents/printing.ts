import type { StoredPath } from '@/domain/common/types';
import type { PrintableDocument } from '@/domain/documents/types';
import { safeFileName } from '@/lib/common/fileName';
import { documentPage, documentTitle } from '@/lib/documents/pdf/documentPage';
import type { Services } from '@/store/services';

const FOLDER = 'documents';

// A mail app may read a shared file only when the signal comes back.
const KEPT_FOR_MS = 30 * 24 * 60 * 60 * 1000;

async function inlineLogo({ files }: Services, path: StoredPath | null): Promise<string | null> {
  if (path === null) return null;
  const picture = await files.readBase64(path);
  return picture ? `data:image/${path.endsWith('.png') ? 'png' : 'jpeg'};base64,${picture}` : null;
}

/** Makes the document's PDF under a name that its client can read, and returns where it is. */
export async function printDocument(services: Services, printable: PrintableDocument): Promise<StoredPath> {
  const { currency } = await services.records.read(({ business }) => business.get());
  const logo = await inlineLogo(services, printable.parties.business.logoUri);
  const page = documentPage(printable, { storedIn: currency, logo });
  return services.printer.print(page, `${FOLDER}/${safeFileName(documentTitle(printable))}`);
}

/** Frees the room that old PDFs take. Any of them can be made again from its document. */
export async function clearOldPrints({ files, clock }: Services): Promise<void> {
  const oldestKept = Date.parse(clock.now()) - KEPT_FOR_MS;
  for (const { path, modifiedAt } of await files.list(FOLDER)) {
    if (modifiedAt < oldestKept) await files.remove(path);
  }
}
