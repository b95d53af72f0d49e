// The kinds of row that stand around a supplier's name. Each is tested against plain capitals.

export const COMPANY =
  /(?:LTD|LIMITED|PLC|LLP|LLC|GMBH|SDN\.? ?BHD|BERHAD)\b|\b(?:INC|BHD|PTY|S\/B|SARL)\b\.?(?! ?VAT)/;

export const BUILDING_TRADE =
  /MERCHANTS?|TIMBER|BUILD(?:ERS|ING)|HARDWARE|SUPPLIES|PLUMBING|ELECTRICAL|ROOFING|HIRE\b/;

export const TRADE = new RegExp(
  BUILDING_TRADE.source +
    /|TRADING|ENTERPRISE|& SONS?\b|COMPANY$|RESTAURANT|CAFE|HOTEL|PARKING|GARAGE|STATION\b|STORES?$|MART\b/
      .source,
);

export const WEB = /WWW?\W|HTTP|@[A-Z]|\. ?(?:COM|CO\. ?UK)\b/;

export const THANKS = /(?:WELCOME ?TO|(?:SHOPPING|EATING|DINING) ?(?:AT|WITH)|FOR ?(?:VISITING|CHOOSING))\W*/;

export const ADDRESS =
  /(?:ROAD|STREET|AVENUE|\bLANE|\bRD|\bST|\bWAY|\bDRIVE|\bCLOSE|\bSQUARE|ESTATE|(?:RETAIL|BUSINESS|TRADE) PARK|STRA(?:SS|.)E|\bSTR)\b\W*\d*(?:$|,)|^(?:UNITS?|LOT|NO|LEVEL|SUITE)\W{0,2}[A-Z]{0,3} ?\d|\b[A-Z]{1,2}\d[A-Z\d]? ?\d[A-Z]{2}\b|\b\d{5} [A-Z]{3}/;

/** What stands before the builder's own name on a trade invoice. */
const ADDRESSEE =
  /\b(?:INVOICED?|SOLD|BILL(?:ED)?|DELIVER(?:ED)?|SHIP) ?TO\b|(?:INVOICE|DELIVERY) ADDRESS|^(?:CUSTOMER|ACCOUNT)(?: NAME)?\s*(?::|$)|^TO ?:/;

export const CONTACT = /\b(?:TEL|FAX)(?![A-Z])|PHONE/;

export const PAPERWORK =
  /RECEIPT|INVOICE|VOUCHER|\bCARD\b|RETURN|CREDIT ?NOTE|REFUND|\bCOPY\b|DUPLICATE|THANK|WELCOME|PLEASE|CUSTOMER|CASHIER|SERVE[DR]|\b(?:TEL|FAX|VAT|GST|REG|DATE|TIME|TABLE|ORDER|TILL|PAGE|TOTAL|QTY)(?![A-Z])|PHONE|E-?MAIL|^\W*(?:CASH ?)?(?:SALES?|BILL|PAID|POSTED|ORIGINAL)\W*$/;

const FIELD = /^[A-Z /]{3,16}:/;

/** "Invoice to:" with no name after it has the name below it. */
function awaitsName(plain: string): boolean {
  const match = ADDRESSEE.exec(plain);
  if (!match) return false;
  const rest = plain.slice(match.index + match[0].length);
  return !/[A-Z\d]/.test(rest) || PAPERWORK.test(rest) || ADDRESSEE.test(rest);
}

/** Whether the text was filled in for this sale, as a customer, a site or an order reference is. */
export function isFilledIn(plain: string, above: string): boolean {
  return (
    ADDRESSEE.test(plain) ||
    awaitsName(above) ||
    (FIELD.test(plain) && !THANKS.test(plain) && !WEB.test(plain))
  );
}
