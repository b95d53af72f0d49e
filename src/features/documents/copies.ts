import type { Repos } from '@/data/repos';
import { refuseIf } from '@/domain/common/refusal';
import type { Id } from '@/domain/common/types';
import { whyNotConvert, whyNotCorrect, whyNotStage } from '@/domain/documents/allowed';
import { upToDate } from '@/domain/documents/drafts';
import { isWholeQuote, stageLines, stagesOf, type Stage } from '@/domain/documents/stages';
import type { DocumentView, DraftChoices, LineDetails, StoredDocument } from '@/domain/documents/types';
import type { Services } from '@/store/services';

import { startDraft } from './drafts';
import { linesFor } from './lines';
import { moneyFor, viewOf } from './view';

async function addCopy(
  services: Services,
  repos: Repos,
  blank: DocumentView,
  copied: Partial<StoredDocument>,
  details: readonly LineDetails[],
): Promise<Id> {
  const lines = linesFor(services, blank, details);
  const { document } = upToDate({ ...blank, lines, document: { ...blank.document, ...copied } });
  await repos.docs.add(document);
  await repos.lines.addAll(lines);
  return document.id;
}

/** Work that was priced at 5% stays at 5%. A rate that was never charged, or was another country's, is not kept. */
function rateOf({ document, business }: DocumentView): DraftChoices {
  const sameCurrency = (document.frozen?.currency ?? business.currency) === business.currency;
  return document.vatRegistered && sameCurrency ? { taxRate: document.taxRate } : {};
}

/** Makes a draft invoice and gives its id. Fired again with the same `id`, or with nothing left, it gives the same draft. */
export function convertQuote(
  services: Services,
  quoteId: Id,
  stage: Stage = { kind: 'rest' },
  id: Id = services.newId(),
): Promise<Id> {
  return services.records.write(async (repos) => {
    const quote = await viewOf(repos, quoteId);
    const stages = stagesOf(quote);
    if (stages.some((invoice) => invoice.id === id)) return id;
    const reason = whyNotConvert(quote);
    const waiting = stages.filter((invoice) => invoice.status === 'draft').pop();
    if (reason !== null && waiting && stage.kind === 'rest') return waiting.id;
    refuseIf(reason);
    refuseIf(whyNotStage(quote, stage, moneyFor(quote)), stage.kind);

    const lines = isWholeQuote(quote, stage)
      ? quote.lines
      : stageLines(quote, stage, await repos.lines.of(stages.map((invoice) => invoice.id)));
    const blank = await startDraft(services, repos, { id, jobId: quote.job.id, type: 'invoice' });
    return addCopy(services, repos, blank, { sourceQuoteId: quoteId, choices: rateOf(quote) }, lines);
  });
}

/** A new draft with the same lines and wording, tied to no quote and to none of the job's costs. */
export function duplicateDocument(services: Services, sourceId: Id, toJobId?: Id): Promise<Id> {
  return services.records.write(async (repos) => {
    const source = await viewOf(repos, sourceId);
    const { type, notes, terms } = source.document;
    const jobId = toJobId ?? source.job.id;
    const blank = await startDraft(services, repos, { id: services.newId(), jobId, type });
    const lines = source.lines.map((line) => ({ ...line, labourEntryId: null, materialEntryId: null }));
    return addCopy(services, repos, blank, { notes, terms, choices: rateOf(source) }, lines);
  });
}

/** A corrected invoice bills the same supply, so it keeps its dates and its tax. A corrected quote is a new offer. */
function keptByCorrection(source: DocumentView): Partial<StoredDocument> {
  const { type, clientId, issueDate, workDate, dueDate, sourceQuoteId, frozen } = source.document;
  const { cisRate, vatRegistered, reverseCharge } = source.document;
  const choices: DraftChoices = {
    ...rateOf(source),
    deductsCis: frozen?.business.cisEnabled ? cisRate !== null : undefined,
    reverseCharge: vatRegistered ? reverseCharge : undefined,
  };
  if (type === 'quote') return { clientId, choices };
  const supply = { issueDate, workDate, dueDate, sourceQuoteId };
  return { ...supply, clientId, choices: { ...choices, dated: true, keepsOriginalTax: true } };
}

/** Opens the one draft that will replace an issued document. Until that is issued, the original stands. */
export function correctDocument(services: Services, originalId: Id): Promise<Id> {
  return services.records.write(async (repos) => {
    const source = await viewOf(repos, originalId);
    refuseIf(whyNotCorrect(source));
    if (source.correction !== null) return source.correction.id;

    const { jobId, type, notes, terms } = source.document;
    const blank = await startDraft(services, repos, { id: services.newId(), jobId, type });
    const copied = { ...keptByCorrection(source), notes, terms, correctsId: originalId };
    return addCopy(services, repos, { ...blank, original: source.document }, copied, source.lines);
  });
}
