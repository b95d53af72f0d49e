// Keeps a small database and backup of the present format, for every later version to open.
// Run it once, in the commit that adds a migration: npx tsx tests/formats/keep.ts
import { constants, copyFileSync } from 'node:fs';
import { join } from 'node:path';

import { MIGRATIONS } from '@/data/migrations/migrate';
import { makeBackup } from '@/features/backup/backUp';
import { saveOpeningMiles } from '@/features/mileage/actions';
import { unwatched } from '@testing/backup';
import { addLabour, addMaterial } from '@testing/costing';
import { addSampleRecords } from '@testing/sampleRecords';
import { removeScratchFolders } from '@testing/scratch';
import { servicesFor, VAT_REGISTERED } from '@testing/services';

async function main() {
  const services = await servicesFor({ ...VAT_REGISTERED, cisEnabled: true });
  const { jobId, receiptId } = await addSampleRecords(services);
  await addLabour(services, jobId);
  await addMaterial(services, jobId, { receiptId });
  await saveOpeningMiles(services, 2026, '9990');

  const name = join(__dirname, `format-${MIGRATIONS.length}`);
  copyFileSync(
    services.files.onDisk(await makeBackup(services, unwatched)),
    `${name}.zip`,
    constants.COPYFILE_EXCL,
  );
  await services.connection.query('VACUUM INTO ?', [`${name}.db`]);
}

void main().finally(removeScratchFolders);
