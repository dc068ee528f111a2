import { markup, type Markup } from './markup';

// Lengths are in rem, which `addPageStyle` sets to 10 pt. The fonts are the system's, because iOS starts printing
// before an embedded font has loaded. Content that can span pages uses block layout, which both engines paginate.
export const REPORT_STYLE: Markup = markup`<style>
:root { --text: #14211E; --muted: #55645F; --accent: #0E6B5C; --rule: #CBD4D0; --tint: #F1F4F3; }
* { margin: 0; padding: 0; box-sizing: border-box; }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body {
  font: 1rem/1.5 'Helvetica Neue', Roboto, Helvetica, Arial, sans-serif;
  color: var(--text);
  overflow-wrap: anywhere;
  orphans: 2;
  widows: 2;
}
b, h3, th { font-weight: 600; }
h1, h2, .figure-value { font-family: Charter, 'Noto Serif', Georgia, serif; font-weight: 400; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
th, td { text-align: left; vertical-align: top; }
tr, .keep-together { break-inside: avoid; }
.text { white-space: pre-wrap; }
.muted { color: var(--muted); font-weight: 400; }
.small { font-size: 0.85rem; line-height: 1.3rem; }
.end { text-align: right; }

.letterhead { display: flex; gap: 2rem; align-items: baseline; padding-bottom: 1rem; margin-bottom: 2.6rem; border-bottom: 0.1rem solid var(--accent); }
.letterhead > * { flex: 1; }
.letterhead p { line-height: 1.4rem; }
.letterhead b { font-size: 1.15rem; line-height: 1; }

h1 { font-size: 2.5rem; line-height: 1.2; margin-bottom: 1.4rem; }
h2 { font-size: 1.5rem; line-height: 1.3; margin-top: 2.4rem; padding-bottom: 0.6rem; }
h3 { font-size: 1rem; color: var(--accent); padding-bottom: 0.1rem; }
h3 .muted { margin-left: 0.6rem; font-size: 0.9rem; }

/* WebKit ignores break-after, so a heading also reserves room for its next lines and gives it back. */
h2, h3 { break-after: avoid; break-inside: avoid; margin-bottom: calc(-1 * var(--reserve)); }
h2::after, h3::after { content: ''; display: block; height: var(--reserve); }
h2 { --reserve: 7.5rem; }
h3 { --reserve: 3.5rem; }
h3:last-child { --reserve: 0rem; break-after: auto; }

/* The label is part of the first line, so no page break can separate it from its text. */
.labelled { padding-inline-start: 8rem; margin-top: 0.35rem; }
.label { display: inline-block; width: 8rem; margin-inline-start: -8rem; font-size: 0.9rem; line-height: 1; color: var(--muted); }
.identification { margin-bottom: 2rem; }
.identification .labelled { margin-top: 0.2rem; direction: ltr; }

.session { margin-top: 1.4rem; }
.session h3 { padding-top: 0.8rem; border-top: 0.05rem solid var(--rule); }
h2 + .session { margin-top: 0; }
.session > p.muted { margin-top: 0.35rem; }

.figures { display: flex; gap: 0.8rem; }
.figures > * { flex: 1; padding: 1rem 1.2rem; border-radius: 0.5rem; background: var(--tint); }
.figure-value { font-size: 2rem; line-height: 1.2; }

.scale + .scale { margin-top: 2rem; }
.chart { display: block; margin-top: 0.6rem; }
.chart-bands { fill: var(--tint); }
.chart-labels { fill: var(--muted); }
.chart-series { fill: var(--accent); stroke: var(--accent); stroke-width: 2; stroke-linejoin: round; }
.scores { break-before: avoid; }
.score { display: inline-block; width: 20%; margin-top: 0.8rem; padding-left: 0.6rem; border-left: 0.05rem solid var(--rule); vertical-align: top; }

.listing th { padding: 0.4rem 0; font-size: 0.9rem; font-weight: 400; color: var(--muted); border-bottom: 0.05rem solid var(--muted); }
.listing td { padding: 0.35rem 0; border-bottom: 0.05rem solid var(--rule); font-variant-numeric: tabular-nums; }
.declaration { margin-bottom: 1.4rem; font-size: 1.15rem; }

.signature { padding-top: 2.6rem; break-before: avoid; }
.signatory { width: 24rem; margin-top: 4.2rem; padding-top: 0.5rem; border-top: 0.05rem solid var(--text); }
</style>`;
