import { and, eq, inArray, lt } from 'drizzle-orm';

import type { Database } from '@/data/common/sql';
import type { Day } from '@/domain/common/types';

import { documents } from './tables';

export class DocsRepo {
  constructor(private readonly db: Database) {}

  async markOverdue(today: Day): Promise<void> {
    await this.db
      .update(documents)
      .set({ status: 'overdue' })
      .where(
        and(
          eq(documents.type, 'invoice'),
          inArray(documents.status, ['sent', 'partPaid']),
          lt(documents.dueDate, today),
        ),
      );
  }
}
