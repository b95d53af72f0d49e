/** A4, with the margin that the documents' `@page` rule asks for. */
export const PAGE_MM = { width: 210, height: 297, margin: 14 };
