import type { App } from './App';

interface Setup {
  today?: string;
  currency?: string;
  vat?: boolean;
  cis?: boolean;
}

/** Opens an empty app and finishes first run. It ends on Home. */
export async function setUpBusiness(app: App, { today, currency = 'GBP', vat, cis }: Setup = {}) {
  await app.open(today);
  await app.type('Business name', 'Example Building');
  await app.type('Trading address', '1 Yard Lane\nLeeds LS1 1AA');
  await app.type('Bank details', 'Sort code 00-00-00\nAccount 12345678');
  await app.input('Currency').selectOption(currency);
  if (vat) {
    await app.tap(/^(VAT|Tax) registered$/);
    await app.type(/^(VAT|Tax) number$/, 'GB 123 4567 89');
  }
  if (cis) await app.tap('CIS subcontractor');
  await app.tap('Save');
  await app.see('Settings');
}

/** From any tab, adds a job for a new client. It ends on the job. */
export async function createJob(
  app: App,
  { name = 'Kitchen extension', client = 'Example Client', site = '2 Site Road, Leeds' } = {},
) {
  await app.tap('Jobs');
  await app.tap('New job');
  await app.type('Job name', name);
  await app.tap('Client: Choose');
  await app.tap('Add new');
  await app.type('Client name', client);
  await app.tap('Save client');
  await app.see(`Client: ${client}`);
  await app.type('Site address', site);
  await app.tap('Save job');
  await app.seeNo('Save job');
}
