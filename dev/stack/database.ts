import pg from 'pg';

import { SetupError } from './errors.ts';

const DEFAULT_DATABASE_URL = 'postgres://postgres@127.0.0.1:5432/semestead_dev';
const MISSING_DATABASE_ERROR_CODE = '3D000';

export function getDevDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

export async function queryDatabase<Row extends pg.QueryResultRow>(
  databaseUrl: string,
  sql: string,
  parameters: unknown[] = [],
): Promise<Row[]> {
  const client = new pg.Client(databaseUrl);
  try {
    await client.connect();
    return (await client.query<Row>(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

function getQuotedName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

async function checkDatabaseExists(databaseUrl: string): Promise<boolean> {
  try {
    await queryDatabase(databaseUrl, 'SELECT 1');
    return true;
  } catch (error) {
    const { code, message } = error as pg.DatabaseError;
    if (code === MISSING_DATABASE_ERROR_CODE) {
      return false;
    }
    throw new SetupError(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${message || code}). ` +
        'Start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST/DATABASE.',
    );
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  if (!(await checkDatabaseExists(databaseUrl))) {
    await queryDatabase(
      replaceDatabaseName(databaseUrl, 'postgres'),
      `CREATE DATABASE ${getQuotedName(databaseUrl)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await queryDatabase(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `DROP DATABASE IF EXISTS ${getQuotedName(databaseUrl)} WITH (FORCE)`,
  );
}
