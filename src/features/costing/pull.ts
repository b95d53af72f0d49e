import type { Repos } from '@/data/repos';
import { MAX_LINES } from '@/domain/common/limits';
import { refuseIf } from '@/domain/common/refusal';
import type { Decimal, Id } from '@/domain/common/types';
import { billedBesides, entryIdsOf, heldBesides, type Placement } from '@/domain/costing/billing';
import { billableLabour, billableMaterial, type BillableCost } from '@/domain/costing/pricing';
import type { DocumentType } from '@/domain/documents/types';
import { draftOf } from '@/features/documents/drafts';
import { appendLines } from '@/features/documents/lines';
import { lineFrom } from '@/lib/costing/lines';
import type { Services } from '@/store/services';

import { readMarkUp } from './forms';

export interface OfferedCost extends BillableCost {
  /** Another draft or an open quote that holds it too. */
  alsoOn: Pick<Placement, 'type' | 'number'> | null;
}

interface Offer {
  type: DocumentType;
  /** Labour and then materials, each oldest first. */
  costs: OfferedCost[];
  /** How many more lines the draft can take. */
  room: number;
}

export interface CostsToPull extends Offer {
  markUp: Decimal;
}

async function offerFor(repos: Repos, documentId: Id): Promise<Offer> {
  const { document, lines } = await draftOf(repos, documentId);
  const here = new Set(entryIdsOf(lines));
  const labour = (await repos.labour.chargeable(document.jobId)).map(billableLabour);
  const taxed = document.vatRegistered ? await repos.materials.taxedReceipts(document.jobId) : null;
  const materials = (await repos.materials.toBill(document.jobId)).map((row) => billableMaterial(row, taxed));
  const candidates = [...labour, ...materials].filter(({ id }) => !here.has(id));
  const placements = await repos.billing.placementsOf(candidates.map(({ id }) => id));
  const costs = candidates
    .filter(({ id }) => billedBesides(document, placements, id) === null)
    .map((cost) => ({ ...cost, alsoOn: heldBesides(document, placements, cost.id) }));
  return { type: document.type, costs, room: MAX_LINES - lines.length };
}

export async function loadCostsToPull({ records, settings }: Services, documentId: Id): Promise<CostsToPull> {
  const remembered = readMarkUp((await settings.get('markUp')) ?? '');
  const offer = await records.read((repos) => offerFor(repos, documentId));
  return { ...offer, markUp: remembered.ok ? remembered.value : '0' };
}

/** Adds the chosen rows that are still on offer, so that doing it twice adds them once. */
export async function pullCosts(
  services: Services,
  documentId: Id,
  ids: readonly Id[],
  markUp: Decimal,
): Promise<void> {
  refuseIf(ids.length === 0 ? 'Tick the labour or materials to add.' : null);
  const chosen = new Set(ids);
  await services.records.write(async (repos) => {
    const { type, costs } = await offerFor(repos, documentId);
    // An invoice says which day each stretch of labour was. A quote is for days to come.
    const lines = costs
      .filter(({ id }) => chosen.has(id))
      .map((cost) => lineFrom(cost, markUp, type === 'invoice'));
    await appendLines(services, repos, documentId, lines);
  });
  await services.settings.set('markUp', markUp);
}

/** Ticked to start with: what no other document holds, as far as the draft has room. */
export function firstChoice({ costs, room }: Offer): Id[] {
  return costs
    .filter(({ alsoOn }) => alsoOn === null)
    .slice(0, room)
    .map(({ id }) => id);
}
