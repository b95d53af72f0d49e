import type { Id, Instant } from '@/domain/common/types';

export interface ClientDetails {
  name: string;
  email: string;
  phone: string;
  address: string;
}

export interface ClientTax {
  /** Null until the builder has been asked. */
  deductsCis: boolean | null;
  reverseCharge: boolean;
}

export interface Client extends ClientDetails, ClientTax {
  id: Id;
  createdAt: Instant;
}
