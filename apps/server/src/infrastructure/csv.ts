import { Readable } from 'node:stream';
import { stringify, type Options } from 'csv-stringify/sync';

export const CSV_CONTENT_TYPE = 'text/csv; charset=utf-8';

const RECORDS_PER_CHUNK = 500;

interface CsvAmount {
  minorUnits: number;
}

type CsvCell = string | number | null | CsvAmount;

/** Maps each column's heading to the function that reads its cell from a row. */
export type CsvColumns<Row> = Record<string, (row: Row) => CsvCell>;

/** Marks `minorUnits` as an amount, which is written as a decimal number: -5000 gives `-50.00`. */
export function createCsvAmount(minorUnits: number): CsvAmount {
  return { minorUnits };
}

const CSV_OPTIONS: Options = {
  record_delimiter: 'windows',
  // Without this, only a complete CRLF is quoted, and a lone line break in a cell starts a new record.
  quoted_match: /[\r\n;\t]/,
  escape_formulas: true,
  cast: {
    object: ({ minorUnits }) => {
      const value = (Number(minorUnits) / 100).toFixed(2);
      // Formula escaping would turn a negative amount into text. Only those get options, which are slow to validate.
      return value.startsWith('-') ? { value, escape_formulas: false } : value;
    },
  },
};

async function* generateChunks<Row>(rows: AsyncIterable<Row>, columns: CsvColumns<Row>): AsyncGenerator<string> {
  // Excel reads the file as UTF-8 only if it starts with a byte order mark.
  yield stringify([Object.keys(columns)], { ...CSV_OPTIONS, bom: true });

  const cellReaders = Object.values(columns);
  let records: CsvCell[][] = [];
  for await (const row of rows) {
    records.push(cellReaders.map((readCell) => readCell(row)));
    if (records.length < RECORDS_PER_CHUNK) continue;
    yield stringify(records, CSV_OPTIONS);
    records = [];
  }
  yield stringify(records, CSV_OPTIONS);
}

/** Streams `rows` in constant memory. A spreadsheet never evaluates a text cell as a formula. */
export function createCsvStream<Row>(rows: AsyncIterable<Row>, columns: CsvColumns<Row>): Readable {
  return Readable.from(generateChunks(rows, columns), { objectMode: false });
}
