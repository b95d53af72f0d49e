import { z } from 'zod';

import { isCurrency } from '@/domain/common/currency';
import type { Currency } from '@/domain/common/types';

interface CurrencyForm {
  currency: Currency;
}

export const currencySchema: z.ZodType<CurrencyForm, CurrencyForm> = z.object({
  currency: z.string().refine(isCurrency, 'Choose a currency.'),
});
