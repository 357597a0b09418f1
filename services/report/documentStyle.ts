import { documentColors } from '@/constants/theme';

import { html } from './html';

export const DOCUMENT_STYLE = html`<style>
  :root {
    --text: ${documentColors.text};
    --text-secondary: ${documentColors.textSecondary};
    --border: ${documentColors.border};
    --panel: ${documentColors.panel};
    --kept: ${documentColors.kept};
    --released: ${documentColors.released};
  }
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    color: var(--text);
    font:
      9pt/1.35 Inter,
      system-ui,
      sans-serif;
    overflow-wrap: anywhere;
    text-rendering: geometricPrecision;
    -webkit-print-color-adjust: exact;
    -webkit-text-size-adjust: none;
  }
  h1 {
    margin-top: 18pt;
    font-size: 24pt;
    letter-spacing: -0.6pt;
  }
  h2 {
    font-size: 12pt;
  }
  section,
  footer {
    margin-top: 18pt;
  }
  small,
  footer,
  th {
    color: var(--text-secondary);
    font-size: 8pt;
  }
  small,
  svg {
    display: block;
  }
  header {
    padding-bottom: 10pt;
    border-bottom: 1.5pt solid var(--text);
  }
  table {
    width: 100%;
    border-collapse: collapse;
    table-layout: fixed;
  }
  th,
  td {
    padding: 4pt 6pt;
    border-bottom: 0.5pt solid var(--border);
    text-align: left;
    vertical-align: top;
  }
  th {
    background: var(--panel);
  }
  tr,
  footer {
    break-inside: avoid;
  }
  b,
  th {
    font-weight: 600;
  }
  .row {
    display: flex;
    align-items: center;
    gap: 8pt;
  }
  .fill {
    flex: 1;
  }
  .columns {
    display: flex;
    gap: 18pt;
  }
  .columns > :first-child {
    flex: 1.15;
  }
  .columns table {
    table-layout: auto;
    overflow-wrap: normal;
  }
  .section-title {
    margin-bottom: 6pt;
    break-after: avoid;
  }
  .filters {
    margin: 8pt 0 12pt;
    font-size: 11pt;
  }
  .totals {
    margin-bottom: 4pt;
  }
  .total {
    padding: 10pt 12pt;
    border-radius: 8pt;
    background: var(--panel);
  }
  .total b {
    display: block;
    font-size: 24pt;
    line-height: 1.15;
  }
  .align-right {
    text-align: right;
  }
  .notes {
    white-space: pre-wrap;
  }
  .swatch {
    display: inline-block;
    width: 6pt;
    height: 6pt;
    margin-right: 4pt;
    border-radius: 1.5pt;
    background: currentColor;
  }
  .kept {
    color: var(--kept);
  }
  .released {
    color: var(--released);
  }
  .empty {
    color: var(--border);
  }
</style>`;
