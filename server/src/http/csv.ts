import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify';
import type { Response } from 'express';
import { hasErrorCode } from '../db/queries.js';

export type CsvRow = (string | number | null)[];

export interface CsvFile {
  fileName: string;
  columns: string[];
  rows: AsyncIterable<CsvRow> | Iterable<CsvRow>;
}

/** `pipeline` and the middleware together add more `close` listeners than Node's default of 10. */
const MAX_LISTENER_COUNT = 20;

/** Excel drops a number's leading zeros, and rounds one of 12 digits or with an exponent. */
const LOSSY_NUMBER = /^(0\d+|\d{12,}|\d+e\d+)$/i;

/** Marks the cell as text with an apostrophe, as `escape_formulas` does. */
function escapeLossyNumber(text: string): string {
  return LOSSY_NUMBER.test(text.normalize('NFKC')) ? `'${text}` : text;
}

/**
 * Streams a download that Excel opens intact. A failure aborts the
 * response, so that the client cannot take a partial file for a whole one.
 */
export async function sendCsv(
  response: Response,
  { fileName, columns, rows }: CsvFile
): Promise<void> {
  const stringifier = stringify({
    bom: true,
    cast: { string: escapeLossyNumber },
    columns,
    escape_formulas: true,
    header: true,
    quoted_match: /[\r\n]/,
    record_delimiter: 'windows',
  });
  response.attachment(fileName).setMaxListeners(MAX_LISTENER_COUNT);
  await pipeline(rows, stringifier, response).catch((error: unknown) => {
    if (!hasErrorCode(error, 'ERR_STREAM_PREMATURE_CLOSE')) {
      response.req.log.error({ error }, 'CSV download failed');
    }
  });
}
