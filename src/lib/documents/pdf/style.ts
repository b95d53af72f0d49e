import { INK } from '@/lib/common/page';

export const DOCUMENT_STYLE = `
.columns { table-layout: fixed; }
.letterhead { border-bottom: 2pt solid ${INK.accent}; }
.letterhead td { padding-bottom: 6mm; }
.business { width: 62%; padding-right: 8mm; }
.logo { display: block; max-width: 60mm; max-height: 24mm; margin-bottom: 3.5mm; }
.name { font-size: 15pt; line-height: 1.25; font-weight: 700; margin-bottom: 1.5mm; }
.title { text-align: right; }
.title h1 { font-size: 28pt; line-height: 1; letter-spacing: -0.02em; }
.number { font-size: 12pt; font-weight: 600; margin-top: 2mm; }
.stamp {
  display: inline-block; margin-top: 4mm; padding: 1mm 4mm; border: 2pt solid; border-radius: 1.5mm;
  font-size: 15pt; font-weight: 800; letter-spacing: 0.05em;
}
.stamp.draft { color: ${INK.quiet}; border-style: dashed; }
.stamp.paid { color: ${INK.accent}; }
.stamp.void { color: #a82c2c; }

.particulars { margin: 7mm 0 8mm; }
.particulars td { padding-right: 7mm; }
.particulars .facts { width: 30%; padding-right: 0; }
.facts th { white-space: nowrap; padding: 0 3mm 0.8mm 0; }
.facts td { text-align: right; font-weight: 600; padding: 0; }

.description { width: 100%; }
.lines .figure { padding-left: 5mm; }
.lines .unit { padding-left: 2mm; }
.unit div { width: -webkit-max-content; width: max-content; max-width: 20mm; }
.amount { font-weight: 600; }

.closing { padding-top: 5mm; }
.next { width: 48%; padding: 1.4mm 10mm 0 0; }
.when { font-weight: 700; margin-bottom: 1mm; }
.totals th, .totals td { padding: 1.2mm 0; }
.totals td { padding-left: 4mm; vertical-align: bottom; }
.totals .aside { color: ${INK.quiet}; font-style: italic; }
.totals .total { font-weight: 700; border-top: 0.5pt solid ${INK.rule}; }
.totals tr:nth-last-child(2) th, .totals tr:nth-last-child(2) td { padding-bottom: 3mm; }
.totals tr:last-child th, .totals tr:last-child td {
  border-top: 2pt solid ${INK.accent}; padding-top: 2.5mm; font-size: 12pt; font-weight: 700; vertical-align: baseline;
}
.totals tr:last-child td { font-size: 17pt; color: ${INK.accent}; }
.notice { margin-top: 6mm; padding: 3mm 4mm; border: 1pt solid ${INK.text}; border-radius: 1.5mm; }
.wording { margin-top: 7mm; font-size: 9pt; }
`;
