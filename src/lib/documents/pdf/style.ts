import { INK } from '@/lib/common/page';

export const DOCUMENT_STYLE = `
body { line-height: 1.42; }
.columns { table-layout: fixed; }
.letterhead { border-bottom: 2pt solid ${INK.accent}; }
.letterhead td { vertical-align: middle; padding: 0 0 5mm 8mm; }
.letterhead .brand { width: 100%; padding-left: 0; font-size: 18pt; line-height: 1.2; font-weight: 700; }
.brand img { display: block; max-width: 64mm; max-height: 24mm; }
.title { text-align: right; }
.title h1 { font-size: 28pt; line-height: 1; letter-spacing: -0.02em; }
.number {
  width: max-content; max-width: 66mm; margin: 1.5mm 0 0 auto;
  font-size: 12pt; font-weight: 600; white-space: pre-wrap;
}
.stamp { padding: 1mm 4mm; border: 2pt solid; border-radius: 1.5mm; font-size: 15pt; font-weight: 800; }
.stamp.draft { color: ${INK.quiet}; border-style: dashed; }
.stamp.paid { color: ${INK.accent}; }
.stamp.void { color: #a82c2c; }

.particulars { margin: 6mm 0; }
.particulars td { padding-right: 7mm; }
.particulars .facts { width: 30%; padding-right: 0; }
.site { margin-top: 3mm; }
.facts th { white-space: nowrap; padding: 0 3mm 0.8mm 0; }
.facts td { text-align: right; font-weight: 600; padding: 0; }

.job { font-size: 13pt; line-height: 1.25; font-weight: 700; margin-bottom: 1mm; }
.description { width: 100%; }
.description div { min-width: 30mm; }
.lines .figure { padding-left: 6mm; }
.lines .unit { padding-left: 2mm; }
.unit div { width: max-content; max-width: 20mm; }
.amount { font-weight: 600; }

.closing { padding-top: 5mm; }
.next { width: 45%; padding: 1.4mm 8mm 0 0; }
.when { font-weight: 700; margin-bottom: 1mm; }
.sums { margin-bottom: 2mm; }
.sums th, .sums td { padding: 1mm 0; }
.sums td { padding-left: 4mm; vertical-align: bottom; }
.sums .aside { color: ${INK.quiet}; font-style: italic; }
.sums .total { font-weight: 700; border-top: 0.5pt solid ${INK.rule}; }
.result { border-top: 2pt solid ${INK.accent}; font-weight: 700; }
.result th, .result td { padding-top: 2mm; font-size: 14pt; }
.result td { color: ${INK.accent}; }
.notice { margin-top: 5mm; padding: 2.5mm 4mm; border: 1pt solid ${INK.text}; border-radius: 1.5mm; }
.wording { margin-top: 5mm; font-size: 9pt; }
`;
