import { sql } from 'drizzle-orm';

import { eachOf, type Database } from '@/data/common/sql';
import { negativeIfRefund } from '@/data/receipts/refunds';
import { receipts } from '@/data/receipts/tables';
import type { Id } from '@/domain/common/types';
import type { JobSums } from '@/domain/costing/figures';

import { isInvoiceInForce } from './fragments';

const SPENT = negativeIfRefund(receipts.totalMinor);

// Each part is one pass over an index that starts with the job.
const JOB_SUMS = sql`json_object(
  'labour', json((
    select json_object('count', count(*), 'costMinor', coalesce(sum(cost_minor), 0))
    from labour_entries where job_id = job.value)),
  'materials', json((
    select json_object(
      'count', count(*),
      'costMinor', coalesce(sum(cost_minor), 0),
      'onReceiptsMinor', coalesce(sum(cost_minor) filter (where receipt.job_id is not null), 0))
    from material_entries material left join receipts receipt on receipt.id = material.receipt_id
    where material.job_id = job.value)),
  'receipts', json((
    select json_object(
      'count', count(*),
      'reclaimableMinor', coalesce(sum(${negativeIfRefund(receipts.taxMinor)}) filter (where tax_reclaimable), 0),
      'materials', coalesce(sum(${SPENT}) filter (where category = 'materials'), 0),
      'fuel', coalesce(sum(${SPENT}) filter (where category = 'fuel'), 0),
      'tools', coalesce(sum(${SPENT}) filter (where category = 'tools'), 0),
      'other', coalesce(sum(${SPENT}) filter (where category = 'other'), 0))
    from receipts where job_id = job.value)),
  'sharedReceipts', json((
    select json_group_array(json_object(
      'totalMinor', total_minor,
      'taxMinor', tax_minor,
      'ownMinor', own_minor,
      'linkedMinor', (select sum(cost_minor) from material_entries where receipt_id = shared.id)))
    from (
      select receipt.id, total_minor, tax_minor, sum(cost_minor) as own_minor
      from material_entries material cross join receipts receipt on receipt.id = material.receipt_id
      where material.job_id = job.value
        and receipt.job_id is null and tax_reclaimable and tax_minor > 0 and not is_refund
      group by receipt.id) shared)),
  'trips', json((
    select json_object('count', count(*), 'claimMinor', coalesce(sum(claim_minor), 0))
    from trips where job_id = job.value)),
  'quotes', json((
    select json_object(
      'count', count(*),
      'sentMinor', coalesce(sum(subtotal_minor) filter (where status = 'sent'), 0),
      'acceptedMinor', coalesce(sum(subtotal_minor) filter (where status = 'accepted'), 0),
      'billedMinor', coalesce(sum(min(subtotal_minor, (
        select coalesce(sum(invoice.subtotal_minor), 0) from documents invoice
        where invoice.source_quote_id = quote.id and ${isInvoiceInForce}))) filter (where status = 'accepted'), 0))
    from documents quote where job_id = job.value and +type = 'quote')),
  'invoices', json((
    select json_object(
      'count', count(*),
      'subtotalMinor', coalesce(sum(subtotal_minor) filter (where ${isInvoiceInForce}), 0),
      'taxMinor', coalesce(sum(tax_minor) filter (where ${isInvoiceInForce}), 0),
      'cisMinor', coalesce(sum(cis_minor) filter (where ${isInvoiceInForce}), 0),
      'paidMinor', coalesce(sum(paid_minor), 0))
    from documents invoice where job_id = job.value and +type = 'invoice')))`;

export class JobSumsRepo {
  constructor(private readonly db: Database) {}

  /** Each job with its sums, in one statement however many there are. */
  async of<Job extends { id: Id }>(jobs: readonly Job[]): Promise<{ job: Job; sums: JobSums }[]> {
    const ids = jobs.map(({ id }) => id);
    const rows = await this.db.values<[string]>(
      sql`select ${JOB_SUMS} from ${eachOf(ids)} job order by job.key`,
    );
    return rows.map(([sums], at) => ({ job: jobs[at] as Job, sums: JSON.parse(sums) as JobSums }));
  }
}
