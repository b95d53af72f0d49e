import type { StoredPath } from '@/domain/common/types';
import type { PrintableDocument } from '@/domain/documents/types';
import { SHARED_FOLDERS } from '@/features/common/sharedFiles';
import { safeFileName } from '@/lib/common/fileName';
import { documentPage, documentTitle } from '@/lib/documents/pdf/documentPage';
import type { Services } from '@/store/services';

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
  return services.printer.print(
    page,
    `${SHARED_FOLDERS.documents}/${safeFileName(documentTitle(printable))}`,
  );
}
