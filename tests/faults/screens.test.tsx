import { addDraft } from '@testing/documents';
import { beforeEachWrite } from '@testing/faults';
import { launch, see, seeNo, seeValue, tap, type } from '@testing/phone';
import { addClient, addJob, servicesFor, type TestServices } from '@testing/services';

// Every action is started by a form, a button, a menu or a dialog. Each of those tells the builder.
const TOLD = /That did not work, and your records are safe/;

function fillableDisk(services: TestServices) {
  const disk = { full: false };
  beforeEachWrite(services, () => {
    if (disk.full) throw new Error('No space left on device');
  });
  return disk;
}

beforeEach(() => void jest.spyOn(console, 'error').mockImplementation(() => undefined));
afterEach(() => jest.restoreAllMocks());

it('a form says that it failed, keeps what was typed, and saves when tried again', async () => {
  const services = await servicesFor();
  const disk = fillableDisk(services);
  disk.full = true;
  await launch(services);
  await tap('Settings');
  await tap(/^Clients/);
  await tap('Add client');
  await type('Client name', 'Hill House');
  await tap('Save client');
  await see(TOLD);
  await seeValue('Client name', 'Hill House');
  disk.full = false;
  await tap('Save client');
  await see('Options for Hill House');
});

it('a dialog says that it failed, and stays for another try', async () => {
  const services = await servicesFor();
  await addClient(services, { name: 'Idle' });
  const disk = fillableDisk(services);
  await launch(services);
  await tap('Settings');
  await tap(/^Clients/);
  await tap('Options for Idle');
  await tap('Delete');
  await see('Delete Idle?');
  disk.full = true;
  await tap('Delete');
  await see(TOLD);
  disk.full = false;
  await tap('Delete');
  await see('No clients yet');
});

it('a button says that it failed, and uses no number', async () => {
  const services = await servicesFor();
  await addDraft(services, 'invoice');
  const disk = fillableDisk(services);
  await launch(services);
  await tap(/^Draft invoice/);
  disk.full = true;
  await tap('Mark sent');
  await see(TOLD);
  disk.full = false;
  await tap('Mark sent');
  await see('INV-0001');
});

it('a menu says that it failed', async () => {
  const services = await servicesFor();
  await addJob(services);
  const disk = fillableDisk(services);
  await launch(services);
  await tap('Jobs');
  await tap(/^Kitchen extension, /);
  await tap('Job options');
  disk.full = true;
  await tap(/^Archive/);
  await see(TOLD);
});

it('a screen that cannot read says so, never shows a false figure, and can try again', async () => {
  const services = await servicesFor();
  await addJob(services);
  await launch(services);
  await see('Owed to you: £0.00');
  const reads = jest.spyOn(services.records, 'read').mockRejectedValue(new Error('disk I/O error'));
  await tap('Jobs');
  await see('Could not load this');
  await seeNo('No jobs yet');
  reads.mockRestore();
  await tap('Try again');
  await see(/^Kitchen extension, /);
});

it('a screen that throws offers a way back', async () => {
  const services = await servicesFor();
  await addClient(services);
  await launch(services);
  const rows = jest
    .spyOn(jest.requireActual('@/screens/clients/clientRow'), 'clientRow')
    .mockImplementation(() => {
      throw new Error('a fault in the screen');
    });
  await tap('Settings');
  await tap(/^Clients/);
  await see('This screen went wrong');
  await tap('Back');
  rows.mockRestore();
  await tap(/^Clients/);
  await see('Example Client');
});
