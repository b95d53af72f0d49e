import type { Option } from '@/components/Chips';
import { CURRENCIES } from '@/domain/common/currency';
import type { Currency } from '@/domain/common/types';

const LISTED_FIRST = ['GBP', 'EUR', 'USD', 'AUD', 'CAD', 'NZD'];

export const CURRENCY_OPTIONS: Option<Currency>[] = [
  ...LISTED_FIRST.flatMap((first) => CURRENCIES.filter(({ code }) => code === first)),
  ...CURRENCIES.filter(({ code }) => !LISTED_FIRST.includes(code)),
].map(({ code, name }) => ({ value: code, label: `${code} · ${name}` }));
