import { and, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { clients } from '@/data/clients/tables';
import { eachOf, jsonFlag, type Database } from '@/data/common/sql';
import { jobs } from '@/data/jobs/tables';
import type { Id } from '@/domain/common/types';
import type { DraftBasis, DraftFigures } from '@/domain/documents/draftTax';
import type { PricedLine } from '@/domain/documents/totals';

import { documents, lineItems } from './tables';

const originals = alias(documents, 'originals');
const isDraft = eq(documents.status, 'draft');

/** Reads and reprices every draft in one statement each, however many there are. */
export class DraftFiguresRepo {
  constructor(private readonly db: Database) {}

  async all(jobId?: Id): Promise<Omit<DraftBasis, 'business'>[]> {
    const { amountMinor, kind, taxable, documentId } = lineItems;
    const rows = await this.db
      .select({
        document: { id: documents.id, clientId: documents.clientId, choices: documents.choices },
        client: { id: clients.id, deductsCis: clients.deductsCis, reverseCharge: clients.reverseCharge },
        frozen: originals.frozen,
        // Lines that are taxed alike are added up here, which leaves the totals the same.
        lines: sql`(
          select json_group_array(json_object('amountMinor', amount, 'kind', kind, 'taxable', ${jsonFlag(sql`taxable`)}))
          from (select sum(${amountMinor}) amount, ${kind}, ${taxable} from ${lineItems} where ${documentId} = ${documents.id} group by 2, 3)
        )`.mapWith((json: string) => JSON.parse(json) as PricedLine[]),
      })
      .from(documents)
      .innerJoin(jobs, eq(jobs.id, documents.jobId))
      .innerJoin(clients, eq(clients.id, jobs.clientId))
      .leftJoin(originals, eq(originals.id, documents.correctsId))
      // Naming both types lets the status index find the drafts.
      .where(
        and(
          inArray(documents.type, ['quote', 'invoice']),
          isDraft,
          jobId ? eq(documents.jobId, jobId) : undefined,
        ),
      );
    return rows.map(({ frozen, ...draft }) => ({ ...draft, original: { frozen } }));
  }

  /** Leaves alone the drafts that already have these figures. */
  async saveAll(drafts: readonly (DraftFigures & { id: Id })[]): Promise<void> {
    const names = Object.keys(drafts[0] ?? {}).filter((name) => name !== 'id') as (keyof DraftFigures)[];
    const given = (name: string): SQL => sql`given.value ->> ${name}`;
    await this.db
      .update(documents)
      .set(Object.fromEntries(names.map((name) => [name, given(name)])))
      .from(sql`${eachOf(drafts)} as given`)
      .where(
        and(
          eq(documents.id, given('id')),
          isDraft,
          or(...names.map((name) => sql`${documents[name]} is not ${given(name)}`)),
        ),
      );
  }
}
