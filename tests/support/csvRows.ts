import Papa from 'papaparse';
import { exportFixture } from './fixtures';

/** Runs one CSV output, and returns the rows of `fileName` as objects keyed by header. */
export async function exportCsvRows(description, output, fileName, request = {}) {
  const result = await exportFixture(description, [output], request);
  const { data } = Papa.parse(result.readText(fileName), { header: true, skipEmptyLines: true });
  return { ...result, rows: data };
}
