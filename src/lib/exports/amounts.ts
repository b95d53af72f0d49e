// The columns of money, by heading. The CSVs, the PDFs and the summary all take theirs from here.
import { followsUkRules, taxLabel } from '@/domain/common/currency';
import type { Currency, Minor } from '@/domain/common/types';
import { figuresThatCount, netOf, taxToClaimBack, unpaidAtPeriodEnd } from '@/domain/exports/rows';
import type { ExpenseRow, IncomeRow, IssuedInvoice, Share, TripRow } from '@/domain/exports/types';

export interface Amount<Row> {
  heading: string;
  amount: (row: Row) => Minor;
  /** Where it may be left out when it holds only noughts: on a printed page, or in the CSV too. */
  optionalIn?: 'print' | 'both';
}

/** The columns that a file of that kind shows for these rows. */
export function shownIn<Row>(
  medium: 'print' | 'csv',
  amounts: readonly Amount<Row>[],
  rows: readonly Row[],
): Amount<Row>[] {
  return amounts.filter(
    ({ amount, optionalIn }) =>
      (optionalIn !== 'both' && optionalIn !== medium) || rows.some((row) => amount(row) !== 0),
  );
}

function salesAmounts<Row>(
  currency: Currency,
  shareOf: (row: Row) => Share,
  payable: Amount<Row>,
): Amount<Row>[] {
  // Outside GBP they appear only for invoices from before a change of currency, whose rows must still add up.
  const optionalIn = followsUkRules(currency) ? 'print' : 'both';
  return [
    { heading: 'Net', amount: (row) => shareOf(row).netMinor },
    { heading: taxLabel(currency), amount: (row) => shareOf(row).taxMinor },
    { heading: 'Gross', amount: (row) => shareOf(row).netMinor + shareOf(row).taxMinor },
    { heading: 'CIS deducted', amount: (row) => shareOf(row).cisMinor, optionalIn },
    payable,
    // Last, because it is no part of the sum.
    { heading: 'Reverse charge VAT', amount: (row) => shareOf(row).reverseChargeMinor, optionalIn },
  ];
}

export function incomeAmounts(currency: Currency): Amount<IncomeRow>[] {
  return salesAmounts<IncomeRow>(currency, (row) => row, {
    heading: 'Received',
    amount: (row) => row.amountMinor,
  });
}

function wholeOf(row: IssuedInvoice): Share {
  const { subtotalMinor, taxMinor, reverseChargeMinor, cisMinor } = figuresThatCount(row);
  return { netMinor: subtotalMinor, taxMinor, reverseChargeMinor, cisMinor };
}

export function invoiceAmounts(currency: Currency): Amount<IssuedInvoice>[] {
  return [
    ...salesAmounts(currency, wholeOf, {
      heading: 'Total due',
      amount: (row) => figuresThatCount(row).totalMinor,
    }),
    { heading: 'Unpaid at period end', amount: unpaidAtPeriodEnd },
  ];
}

export function expenseAmounts(currency: Currency): Amount<ExpenseRow>[] {
  return [
    { heading: 'Net', amount: netOf },
    { heading: taxLabel(currency), amount: (row) => row.taxMinor },
    { heading: 'Gross', amount: (row) => row.grossMinor },
    { heading: `${taxLabel(currency)} to claim back`, amount: taxToClaimBack, optionalIn: 'print' },
  ];
}

export const MILEAGE_AMOUNTS: Amount<TripRow>[] = [{ heading: 'Claim', amount: (row) => row.claimMinor }];
