import Papa from 'papaparse';
import type { ExportContext, OutputFile } from '../../types/exporter';
import { truncateText } from '../../utils/text';

/** Excel reads a file without it in a legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

/** Excel breaks a row at a cell of more than 32,767 characters. */
export const MAX_CELL_LENGTH = 32_000;
const SHORTENED_MARKER = '… [shortened]';

/** Spreadsheets evaluate a cell that starts like this, even when it is quoted. */
const FORMULA_START = /^(?:[\t\r]|\s*[=+\-@])/;
/** Digits that lose a `+`, a leading zero or precision when a spreadsheet reads them as a number. */
const NUMERIC_TEXT_PATTERN = /^(?:[+0]\d[\d.]*|\(\d+\)|\d{12,})$/;
const PHONE_NUMBER = /^\+?[\d ().-]+$/;

export interface CsvColumn<Row> {
  header: string;
  /** Keeps a leading `+` or `0` from being read as a formula or a number. */
  isPhoneNumber?: boolean;
  /** Numbers are written as numbers, strings as text, and null as an empty cell. */
  getValue(row: Row): string | number | null;
}

/** Trailing columns that are formatted once for consecutive rows with the same key. */
interface RepeatedColumns<Row> {
  columns: readonly CsvColumn<Row>[];
  getKey(row: Row): unknown;
}

interface CsvWriter<Row> {
  writeRow(row: Row): void;
  /** Completes the file, which has its header even without rows. */
  commit(): void;
}

/** LibreOffice also splits at tabs and semicolons by default. */
function hasOtherDelimiter(cell: unknown): boolean {
  return typeof cell === 'string' && (cell.includes('\t') || cell.includes(';'));
}

function joinCells(cells: (string | number | null)[]): string {
  return Papa.unparse([cells], { quotes: hasOtherDelimiter });
}

/** Writes one RFC 4180 file at the root of the output, and continues it after a resume. */
export function createCsvWriter<Row>(
  context: Pick<ExportContext, 'output' | 'logWarning'>,
  fileName: string,
  columns: readonly CsvColumn<Row>[],
  repeated?: RepeatedColumns<Row>,
): CsvWriter<Row> {
  const headers = [...columns, ...(repeated?.columns ?? [])].map((column) => column.header);
  let file: OutputFile | null = null;
  let repeatedKey: unknown;
  let repeatedText = '';

  function getFile(): OutputFile {
    file ??= context.output.openFile([fileName]);
    if (file.getLength() === 0) {
      file.writeText(`${BYTE_ORDER_MARK}${joinCells(headers)}\r\n`);
    }
    return file;
  }

  function formatCell(column: CsvColumn<Row>, row: Row): string | number | null {
    let value = column.getValue(row);
    if (typeof value !== 'string') {
      return value;
    }
    if (value.length > MAX_CELL_LENGTH) {
      value = truncateText(value, MAX_CELL_LENGTH - SHORTENED_MARKER.length) + SHORTENED_MARKER;
      context.logWarning({ code: 'cellShortened', detail: column.header });
    }
    // Contact importers trim a tab or a space, but would keep an apostrophe as part of the number.
    if (NUMERIC_TEXT_PATTERN.test(value)) {
      return `\t${value}`;
    }
    if (column.isPhoneNumber && PHONE_NUMBER.test(value)) {
      return ` ${value}`;
    }
    return FORMULA_START.test(value) ? `'${value}` : value;
  }

  function formatCells(cellColumns: readonly CsvColumn<Row>[], row: Row): string {
    return joinCells(cellColumns.map((column) => formatCell(column, row)));
  }

  return {
    writeRow(row) {
      if (repeated && repeated.getKey(row) !== repeatedKey) {
        repeatedText = `,${formatCells(repeated.columns, row)}`;
        repeatedKey = repeated.getKey(row);
      }
      const line = `${formatCells(columns, row)}${repeatedText}\r\n`;
      getFile().writeText(line);
    },
    commit: () => getFile().commit(),
  };
}
