import { mkdtempDisposable, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { ServerCommandRunner } from './serverBinary.ts';

/** The first 400 cities of the grid have the test browser's time zone offset, that of Berlin. */
const GRID_COLUMN_COUNT = 12;

/**
 * Imports a university in a new euro-area city and returns its name. Cities with different values
 * of `index` lie over 50 km apart, beyond the reach of every distance filter.
 */
export async function importTestUniversity(
  runServerCommand: ServerCommandRunner,
  index: number,
): Promise<string> {
  const cityName = `Testheim ${String(index).padStart(3, '0')}`;
  const name = `University of ${cityName}`;
  const emailDomain = `uni-${index}.example`;
  const latitude = 54 - Math.floor(index / GRID_COLUMN_COUNT) * 0.5;
  const longitude = 8 + (index % GRID_COLUMN_COUNT) * 0.9;

  await using directory = await mkdtempDisposable(path.join(tmpdir(), 'semestead-import-'));
  const filePath = path.join(directory.path, 'universities.csv');
  const rows = [
    ['name', 'aliases', 'city', 'country_code', 'latitude', 'longitude', 'email_domains', 'source'],
    [name, '', cityName, 'DE', latitude, longitude, emailDomain, `test:${index}`],
  ];
  await writeFile(filePath, rows.map((row) => row.join(',')).join('\n'));
  await runServerCommand('import-universities', filePath);
  return name;
}
