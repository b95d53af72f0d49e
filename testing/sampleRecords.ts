import { profileOf } from '@/domain/business/rules';
import { chooseLogo, saveProfile } from '@/features/business/actions';
import { convertQuote } from '@/features/documents/copies';
import { issueDocument } from '@/features/documents/issuing';

import { pictureHolding } from './device/photos';
import { addAcceptedQuote, addDraft, addPayment } from './documents';
import { addReceipt } from './receipts';
import { addClient, addJob, type TestServices } from './services';
import { addTrip } from './trips';

async function setLogo(services: TestServices, content: string) {
  services.photos.next = [pictureHolding(content)];
  const business = await services.records.read((repos) => repos.business.get());
  await saveProfile(services, { ...profileOf(business), logoUri: await chooseLogo(services) });
}

/** One of most things: a part-paid invoice with an old logo, its quote, a draft, receipts and a trip. */
export async function addSampleRecords(services: TestServices) {
  await setLogo(services, 'old logo');
  const clientId = await addClient(services, {
    name: 'Café Tŷ Gwyn "£5" \\ 🧱',
    address: '3 Hill Street\nYork',
  });
  const jobId = await addJob(services, { clientId });
  const quoteId = await addAcceptedQuote(services, { jobId });
  const invoiceId = await convertQuote(services, quoteId);
  await issueDocument(services, invoiceId);
  const paymentId = await addPayment(services, invoiceId, 20000);
  const draftId = await addDraft(services, 'invoice', { jobId });
  const receiptId = await addReceipt(services, {
    jobId,
    totalMinor: 12000,
    taxMinor: 2000,
    photoText: 'cement TOTAL 120.00',
  });
  await addReceipt(services, { supplier: '[1]', totalMinor: 1000, isRefund: true });
  await addTrip(services, { jobId, distance: '20' });
  await setLogo(services, 'new logo');
  return { clientId, jobId, quoteId, invoiceId, paymentId, draftId, receiptId };
}
