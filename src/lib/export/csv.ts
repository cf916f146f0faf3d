import { unparse } from 'papaparse';

import type { Language } from '@/lib/records';

export type CsvRow = (string | number)[];

/** Excel takes both from the system's region. A `sep=` line would override the first, but makes Excel ignore the BOM. */
const DIALECTS: Record<Language, { delimiter: string; decimalSeparator: string }> = {
  en: { delimiter: ',', decimalSeparator: '.' },
  tr: { delimiter: ';', decimalSeparator: ',' },
};

/** Without it Excel decodes the file with the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Papa Parse's default pattern misses a multi-line value and matches a negative number. */
const FORMULA_PATTERN = /^(?!-\d+([.,]\d+)?$)[=+\-@\t\r]/;

/** Serializes `rows` for an Excel set to `language`. Numbers keep at most two decimals. */
export function serializeCsv(rows: readonly CsvRow[], language: Language): string {
  const { delimiter, decimalSeparator } = DIALECTS[language];
  const formatCell = (cell: string | number): string =>
    typeof cell === 'number' ? String(Math.round(cell * 100) / 100).replace('.', decimalSeparator) : cell;

  const textRows = rows.map((row) => row.map(formatCell));
  return BYTE_ORDER_MARK + unparse(textRows, { delimiter, escapeFormulae: FORMULA_PATTERN });
}
