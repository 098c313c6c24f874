import { fromByteArray, toByteArray } from 'base64-js';
import { Asset } from 'expo-asset';
import initSqlJs from 'sql.js';
import sqliteWasm from 'sql.js/dist/sql-wasm-browser.wasm';

import type { SessionTokens } from '@/core/api/generated';
import type { SqlDatabase, TokenStore } from '@/core/services';

import { wrapSqlJsDatabase } from '../sqlJsDatabase';

// sessionStorage survives a reload and is separate per tab, so each tab can be a different user.

export const tokenStore: TokenStore = {
  loadTokens: () =>
    Promise.resolve(JSON.parse(sessionStorage.getItem('tokens') ?? 'null') as SessionTokens | null),
  saveTokens: (tokens) => Promise.resolve(sessionStorage.setItem('tokens', JSON.stringify(tokens))),
  clearTokens: () => Promise.resolve(sessionStorage.removeItem('tokens')),
};

export async function openBrowserDatabase(): Promise<SqlDatabase> {
  const { Database } = await initSqlJs({ locateFile: () => Asset.fromModule(sqliteWasm).uri });
  const database = new Database(toByteArray(sessionStorage.getItem('database') ?? ''));
  return wrapSqlJsDatabase(database, () =>
    sessionStorage.setItem('database', fromByteArray(database.export())),
  );
}
