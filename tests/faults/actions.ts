import { profileOf } from '@/domain/business/rules';
import { periodOf } from '@/domain/common/periods';
import { makeBackup } from '@/features/backup/backUp';
import { changeCurrency } from '@/features/backup/changeCurrency';
import * as business from '@/features/business/actions';
import * as clients from '@/features/clients/actions';
import * as costs from '@/features/costing/entries';
import { pullCosts } from '@/features/costing/pull';
import * as copies from '@/features/documents/copies';
import * as drafts from '@/features/documents/drafts';
import * as issuing from '@/features/documents/issuing';
import * as lines from '@/features/documents/lines';
import { markOverdue } from '@/features/documents/overdue';
import * as payments from '@/features/documents/payments';
import * as sending from '@/features/documents/sending';
import { loadDocument } from '@/features/documents/view';
import { makeAccountantZip } from '@/features/exports/accountantZip';
import { makeExport } from '@/features/exports/actions';
import * as jobs from '@/features/jobs/actions';
import * as mileage from '@/features/mileage/actions';
import * as tracking from '@/features/mileage/tracking';
import * as receipts from '@/features/receipts/actions';
import { restoreFrom, unwatched } from '@testing/backup';
import { addLabour, addMaterial } from '@testing/costing';
import { pictureHolding } from '@testing/device/photos';
import { addAcceptedQuote, addInvoice, addPayment, addQuote, line } from '@testing/documents';
import { addReceipt, receiptDetails } from '@testing/receipts';
import type { addSampleRecords } from '@testing/sampleRecords';
import { addClient, addJob, type TestServices } from '@testing/services';
import { addTrip } from '@testing/trips';

export type Sample = Awaited<ReturnType<typeof addSampleRecords>>;
type Step = () => Promise<unknown>;

/** Arranges what an action needs, and returns the action. */
export type Arrange = (app: TestServices, sample: Sample) => Step | Promise<Step>;

const YEAR = periodOf('tax', 2026);
const saved = (app: TestServices) => app.records.read((repos) => repos.business.get());
const firstLine = async (app: TestServices, id: string) => (await loadDocument(app, id)).lines[0];
const firstId = async (app: TestServices, table: string) =>
  String((await app.connection.query(`SELECT id FROM ${table}`, []))[0][0]);
const given =
  <Value>(
    arrange: (app: TestServices, sample: Sample) => Promise<Value>,
    act: (app: TestServices, value: Value, sample: Sample) => Promise<unknown>,
  ): Arrange =>
  async (app, sample) => {
    const value = await arrange(app, sample);
    return () => act(app, value, sample);
  };

const labour = (app: TestServices, { jobId }: Sample) => addLabour(app, jobId, { date: '2027-01-05' });
const material = (app: TestServices, { jobId, receiptId }: Sample) => addMaterial(app, jobId, { receiptId });
const trip = (app: TestServices) => firstId(app, 'trips');
const draftLine = (app: TestServices, { draftId }: Sample) => firstLine(app, draftId);

export const ACTIONS: Record<string, Arrange> = {
  'save the profile': given(saved, (app, was) =>
    business.saveProfile(app, { ...profileOf(was), vatRegistered: false }),
  ),
  'save numbering': given(saved, (app, was) => business.saveNumbering(app, { ...was, nextInvoiceNo: 50 })),
  'save terms': given(saved, (app, was) =>
    business.saveWording(app, { ...was, quoteTerms: 'Deposit first' }),
  ),
  'choose a logo': (app) => () => {
    app.photos.next = [pictureHolding('another logo')];
    return business.chooseLogo(app);
  },
  'change currency': (app) => () => changeCurrency(app, 'BHD'),
  'add a client': (app) => () => addClient(app),
  'delete a client': given(
    (app) => addClient(app),
    (app, id) => clients.deleteClient(app, id),
  ),

  'add a job':
    (app, { clientId }) =>
    () =>
      addJob(app, { clientId }),
  'move a job to another client': given(
    (app) => addClient(app),
    (app, clientId, { jobId }) =>
      jobs.saveJob(app, jobId, { clientId, name: 'Moved', siteAddress: '', startDate: '2027-01-06' }),
  ),
  'archive a job':
    (app, { jobId }) =>
    () =>
      jobs.setJobStatus(app, jobId, 'archived'),
  'bring back a job': given(
    (app, { jobId }) => jobs.setJobStatus(app, jobId, 'archived'),
    (app, _, { jobId }) => jobs.bringBackJob(app, jobId),
  ),
  'delete a job': given(
    async (app) => {
      const jobId = await addJob(app);
      await Promise.all([addMaterial(app, jobId), addReceipt(app, { jobId }), addTrip(app, { jobId })]);
      await addQuote(app, { jobId });
      return jobId;
    },
    (app, jobId) => jobs.deleteJob(app, jobId),
  ),

  'add labour': (app, sample) => () => labour(app, sample),
  'repeat labour': given(labour, (app, id) => costs.repeatLabour(app, id)),
  'repeat the last day': given(labour, (app, _, { jobId }) => costs.repeatLastDay(app, jobId)),
  'take back labour': given(labour, (app, id) => costs.takeBackLabour(app, [id])),
  'delete labour': given(labour, (app, id) => costs.deleteLabour(app, id)),
  'undo deleting labour': given(
    async (app, sample) => costs.deleteLabour(app, await labour(app, sample)),
    (app, gone) => costs.restoreLabour(app, gone),
  ),
  'add a material': (app, sample) => () => material(app, sample),
  'delete a material': given(material, (app, id) => costs.deleteMaterial(app, id)),
  'undo deleting a material': given(
    async (app, sample) => costs.deleteMaterial(app, await material(app, sample)),
    (app, gone) => costs.restoreMaterial(app, gone),
  ),
  'pull costs into a draft': given(labour, (app, id, { draftId }) => pullCosts(app, draftId, [id], '15')),

  'start a draft':
    (app, { jobId }) =>
    () =>
      drafts.createDraft(app, jobId, 'quote'),
  'date a draft':
    (app, { draftId }) =>
    () =>
      drafts.setDates(app, draftId, { issueDate: '2027-01-02', dueDate: '2027-01-30', workDate: null }),
  'change its tax rate':
    (app, { draftId }) =>
    () =>
      drafts.setTaxRate(app, draftId, '5'),
  'answer the CIS question':
    (app, { draftId }) =>
    () =>
      drafts.setClientTax(app, draftId, { deductsCis: true }),
  'write its notes':
    (app, { draftId }) =>
    () =>
      drafts.setWording(app, draftId, { notes: 'Thanks', terms: '' }),
  'delete a draft':
    (app, { draftId }) =>
    () =>
      drafts.deleteDraft(app, draftId),
  'undo deleting a draft': given(
    (app, { draftId }) => drafts.deleteDraft(app, draftId),
    (app, gone) => drafts.restoreDraft(app, gone),
  ),
  'save a line':
    (app, { draftId }) =>
    () =>
      lines.saveLine(app, draftId, app.newId(), line()),
  'remove a line': given(draftLine, (app, { id }, { draftId }) => lines.removeLine(app, draftId, id)),
  'undo removing a line': given(
    async (app, sample) => lines.removeLine(app, sample.draftId, (await draftLine(app, sample)).id),
    (app, gone) => lines.restoreLine(app, gone),
  ),
  'move a line': given(
    async (app, sample) => {
      await lines.addLines(app, sample.draftId, [line({ description: 'Second' })]);
      return draftLine(app, sample);
    },
    (app, { id }, { draftId }) => lines.moveLine(app, draftId, id, 1),
  ),

  'preview a draft':
    (app, { draftId }) =>
    () =>
      sending.previewDocument(app, draftId),
  'mark sent':
    (app, { draftId }) =>
    () =>
      issuing.issueDocument(app, draftId),
  send:
    (app, { draftId }) =>
    () =>
      sending.sendDocument(app, draftId),
  'accept a quote': given(
    (app) => addQuote(app),
    (app, id) => issuing.answerQuote(app, id, 'accepted'),
  ),
  convert: given(
    (app) => addAcceptedQuote(app),
    (app, id) => copies.convertQuote(app, id),
  ),
  duplicate:
    (app, { invoiceId }) =>
    () =>
      copies.duplicateDocument(app, invoiceId),
  void: given(
    (app) => addInvoice(app),
    (app, id) => issuing.voidDocument(app, id),
  ),
  'start a correction':
    (app, { invoiceId }) =>
    () =>
      copies.correctDocument(app, invoiceId),
  'issue a correction': given(
    (app, { invoiceId }) => copies.correctDocument(app, invoiceId),
    (app, id) => issuing.issueDocument(app, id),
  ),
  'record a payment':
    (app, { invoiceId }) =>
    () =>
      addPayment(app, invoiceId, 30000),
  'delete a payment':
    (app, { paymentId }) =>
    () =>
      payments.deletePayment(app, paymentId),
  'mark overdue': given(
    async (app) => (app.clock.day = '2027-03-01'),
    (app) => markOverdue(app),
  ),

  'save a receipt with its photo':
    (app, { jobId }) =>
    () =>
      addReceipt(app, { jobId, photoText: 'sand TOTAL 42.50' }),
  'replace its photo':
    (app, { receiptId }) =>
    () =>
      receipts.saveReceipt(app, receiptId, receiptDetails(app), {
        uri: pictureHolding('retaken'),
        text: 'retaken',
      }),
  'delete a receipt':
    (app, { receiptId }) =>
    () =>
      receipts.deleteReceipt(app, receiptId),
  'undo deleting a receipt': given(
    (app, { receiptId }) => receipts.deleteReceipt(app, receiptId),
    (app, gone) => receipts.undoDelete(app, gone),
  ),

  'add a backdated trip': (app) => () => addTrip(app, { date: '2026-06-01', distance: '9995' }),
  'repeat a trip': given(trip, (app, id) => mileage.repeatTripToday(app, id)),
  'delete a trip': given(trip, (app, id) => mileage.deleteTrip(app, id)),
  'undo deleting a trip': given(
    async (app) => mileage.deleteTrip(app, await trip(app)),
    (app, gone) => mileage.restoreTrip(app, gone),
  ),
  'save miles already driven': (app) => () => mileage.saveOpeningMiles(app, 2026, '9990'),
  'set own rates': given(
    (app) => changeCurrency(app, 'EUR'),
    (app) =>
      mileage.saveRates(app, 2027, {
        unit: 'km',
        vehicles: { carVan: { rate: '0.3', band: null }, motorcycle: null, bicycle: null },
      }),
  ),
  'start measuring': (app) => () => tracking.startMeasuring(app, null),
  'stop measuring': given(
    (app) => tracking.startMeasuring(app, null),
    (app) => tracking.stopMeasuring(app),
  ),
  'discard a measure': given(
    (app) => tracking.startMeasuring(app, null),
    (app) => tracking.discardMeasure(app),
  ),

  'export a CSV': (app) => () =>
    makeExport(app, { dataSet: 'expenses', format: 'csv', period: YEAR }, unwatched),
  'export a PDF': (app) => () =>
    makeExport(app, { dataSet: 'income', format: 'pdf', period: YEAR }, unwatched),
  "make the accountant's zip": (app) => () => makeAccountantZip(app, YEAR, unwatched),
  'back up': (app) => () => makeBackup(app, unwatched),
  restore: given(
    async (app, { receiptId }) => {
      const backup = app.files.onDisk(await makeBackup(app, unwatched));
      await receipts.saveReceipt(app, receiptId, receiptDetails(app), {
        uri: pictureHolding('since the backup'),
        text: null,
      });
      return backup;
    },
    (app, backup) => restoreFrom(app, backup),
  ),
};
