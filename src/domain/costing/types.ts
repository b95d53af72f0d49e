import type { Day, Decimal, Id, Instant, Minor } from '@/domain/common/types';

interface JobEntry {
  id: Id;
  jobId: Id;
  date: Day;
  description: string;
  /** Hours × rate, or quantity × unit cost, rounded. Stored so that SQL can add it exactly. */
  costMinor: Minor;
  createdAt: Instant;
}

export interface LabourEntry extends JobEntry {
  hours: Decimal;
  rateMinor: Minor;
  chargeable: boolean;
}

export interface MaterialEntry extends JobEntry {
  qty: Decimal;
  unitCostMinor: Minor;
  receiptId: Id | null;
}
