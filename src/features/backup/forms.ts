import { z } from 'zod';

import type { Currency } from '@/domain/common/types';
import { currencyCode } from '@/features/common/fields';

interface CurrencyForm {
  currency: Currency;
}

export const currencySchema: z.ZodType<CurrencyForm, CurrencyForm> = z.object({
  currency: currencyCode(),
});
