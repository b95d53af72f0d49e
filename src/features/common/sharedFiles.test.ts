import { utimesSync } from 'node:fs';

import { freshServices } from '@testing/services';

import { clearOldSharedFiles, shareFile } from './sharedFiles';

it('clears shared files once they are a day old, and never a photo', async () => {
  const services = await freshServices();
  const hoursOld = {
    'exports/old.csv': 25,
    'documents/old.pdf': 25,
    'exports/new.csv': 23,
    'receipts/old.jpg': 25,
  };
  for (const [path, hours] of Object.entries(hoursOld)) {
    await services.files.write(path, 'content');
    const written = new Date(Date.parse(services.clock.now()) - hours * 3_600_000);
    utimesSync(services.files.onDisk(path), written, written);
  }
  await clearOldSharedFiles(services);
  const kept = await Promise.all(
    Object.keys(hoursOld).map(async (path) => (await services.files.uriOf(path)) !== null),
  );
  expect(kept).toEqual([false, false, true, true]);
});

it('names the file that stays when sharing is unavailable', async () => {
  const services = await freshServices();
  services.sharer.available = false;
  await expect(shareFile(services, 'exports/Income.csv')).rejects.toThrow('Income.csv is saved in the app.');
});
