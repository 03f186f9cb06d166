import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';

import { config } from 'dotenv';
import pg from 'pg';

config({ quiet: true });

// As in libpq and SQLx. node-postgres reads only $USER, which a container can lack.
pg.defaults.user = userInfo().username;

export const databaseUrl = process.env.DATABASE_URL || 'postgres://localhost/yoroz';

export interface TemporaryDatabase {
  url: string;
  drop: () => Promise<void>;
}

function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

export async function executeSql(url: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at DATABASE_URL (${error.message || error.code}). Start PostgreSQL, or set DATABASE_URL in .env as .env.example shows.`,
    );
  });
  await client.query(statement).finally(() => client.end());
}

export function checkDatabaseConnection(): Promise<void> {
  return executeSql(buildDatabaseUrl('postgres'), 'SELECT 1');
}

/** Creates an empty database on the server of `DATABASE_URL`. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `yoroz_temporary_${randomUUID().replaceAll('-', '')}`;
  const maintenanceUrl = buildDatabaseUrl('postgres');
  await executeSql(maintenanceUrl, `CREATE DATABASE ${name}`);
  return {
    url: buildDatabaseUrl(name),
    drop: () => executeSql(maintenanceUrl, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}
