import type { TFunction } from 'i18next';
import { unparse } from 'papaparse';

import type { Database } from '@/db/database';
import { toLocalDate } from '@/lib/dates/local-date';
import type { OutgoingFile } from '@/lib/files/file-service';
import { listHorses } from '@/lib/horses/horse-queries';
import { formatLogItems } from '@/lib/i18n/record-texts';
import { toDurationMinutes } from '@/lib/logs/log-form';

import { readAllLogs, type ProgressListener } from './read-all-logs';

const COLUMNS = [
  'date',
  'time',
  'horse',
  'duration',
  'source',
  'mood',
  'exercises',
  'notes',
] as const;

/** Excel reads a file as UTF-8 only if it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';

/** papaparse's default pattern misses a formula in a cell with several lines. */
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

/** Text that a spreadsheet would convert to a number, date or boolean, such as "007" or "1/2". */
const VALUE_LIKE_TEXT = /^([\d.,(][\d\s.,:/%()e+-]*|true|false)$/i;

/** Prefixes an apostrophe, as papaparse does for a formula. */
function markAsText(text: string): string {
  return VALUE_LIKE_TEXT.test(text) ? `'${text}` : text;
}

interface CsvOptions {
  t: TFunction;
  /** Of the device's region. Spreadsheets split on ";" where it is a comma. */
  decimalSeparator: string | null;
  onProgress: ProgressListener;
}

export async function createCsvExport(
  database: Database,
  { t, decimalSeparator, onProgress }: CsvOptions,
): Promise<OutgoingFile> {
  const horses = await listHorses(database);
  const namesById = new Map(horses.map((horse) => [horse.id, markAsText(horse.name)]));
  const logs = await readAllLogs(database, horses, onProgress);

  const headings = COLUMNS.map((column) => t(`csv.${column}`));
  const rows = logs.map((log) => [
    log.localDate,
    log.localTime,
    namesById.get(log.horseId),
    toDurationMinutes(log.durationSec),
    t(`sources.${log.source}`),
    log.mood,
    formatLogItems(log.items, t),
    log.notes && markAsText(log.notes),
  ]);
  const csv = unparse([headings, ...rows], {
    delimiter: decimalSeparator === ',' ? ';' : ',',
    escapeFormulae: FORMULA_PREFIX,
    // LibreOffice splits on both "," and ";" by default, so every text is quoted.
    quotes: (value) => typeof value === 'string',
  });
  return {
    name: `kavio-logbook-${toLocalDate(Date.now())}.csv`,
    mimeType: 'text/csv',
    text: BYTE_ORDER_MARK + csv,
  };
}
