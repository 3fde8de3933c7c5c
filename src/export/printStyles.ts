import { colors, tones } from '@/theme/tokens';

/** iOS ignores `@page`; `devicePrinter` gives it the same size and margins. */
export const PRINT_STYLES = `
@page {
  size: A4 landscape;
  margin: 36pt;
  @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif; }
}
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; color: ${colors.textPrimary}; font: 9pt/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif; }
h1 { margin: 0 0 4pt; font-size: 20pt; }
h2 { margin: 14pt 0 4pt; padding-bottom: 3pt; border-bottom: 1.5pt solid ${colors.accent}; color: ${colors.accentPressed}; font-size: 13pt; break-after: avoid; }
p { margin: 2pt 0; }
h2 + p { break-after: avoid; }
header p, .note { color: ${colors.textSecondary}; }
.brand { float: right; color: ${colors.accentPressed}; font-size: 14pt; font-weight: 700; }
aside { margin-top: 8pt; padding: 6pt 10pt; border-left: 3pt solid; }
aside.incomplete { border-color: ${tones.negative.fill}; background: ${tones.negative.tint}; }
aside.incomplete strong { color: ${tones.negative.text}; font-size: 12pt; }
aside.provisional { border-color: ${tones.warning.fill}; background: ${tones.warning.tint}; }
aside.info { border-color: ${tones.accent.fill}; background: ${tones.accent.tint}; }
mark { margin-left: 8pt; padding: 1pt 5pt; background: ${tones.negative.tint}; color: ${tones.negative.text}; font-size: 8pt; text-transform: uppercase; }
.tables { margin: 0 -9pt; orphans: 1; widows: 1; }
.table { padding: 0 9pt; }
.table.narrow { display: inline-block; width: 50%; vertical-align: top; }
.table.short, section, tr { break-inside: avoid; }
table { width: 100%; border-collapse: collapse; font-size: 8pt; line-height: 1.15; font-variant-numeric: tabular-nums; }
th, td { padding: 2pt 4pt; text-align: left; }
th { background: ${tones.accent.tint}; font-size: 7.5pt; vertical-align: bottom; }
th.title { padding: 8pt 0 3pt; background: none; font-size: 10pt; }
td { border-bottom: 0.5pt solid ${colors.divider}; vertical-align: top; white-space: nowrap; }
td.text { max-width: 280pt; white-space: normal; overflow-wrap: break-word; }
.money, .number, .percent { text-align: right; }
.wide td, .wide th:not(.title) { padding: 2pt 3pt; font-size: 7pt; }
th.money { width: 70pt; }
th.number, th.date { width: 20pt; }
.wide th.money { width: 44pt; }
tr.total { break-before: avoid; }
tr.total td { border-top: 1.5pt solid ${colors.outline}; border-bottom: none; font-weight: 700; }
`;
