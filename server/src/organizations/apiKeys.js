import { randomUUID } from 'node:crypto';
import { and, eq, getTableColumns, isNull, sql } from 'drizzle-orm';
import { apiKeys } from '../db/schema/index.js';
import { computeHash, generateToken } from '../utils/tokens.js';

const { keyHash, ...apiKeyColumns } = getTableColumns(apiKeys);

/** The result is the only copy of `apiKey`: the database holds its hash. */
export async function createApiKey(db, { orgId, name, now }) {
  const id = randomUUID();
  const apiKey = generateToken('dlk');
  await db
    .insert(apiKeys)
    .values({ id, orgId, name, keyHash: computeHash(apiKey), createdAt: now });
  return { id, orgId, name, apiKey };
}

export function listApiKeys(db, orgId) {
  return db
    .select(apiKeyColumns)
    .from(apiKeys)
    .where(eq(apiKeys.orgId, orgId))
    .orderBy(apiKeys.createdAt);
}

/** Returns undefined if the id is unknown. */
export async function revokeApiKey(db, { id, now }) {
  const [revokedKey] = await db
    .update(apiKeys)
    .set({ revokedAt: sql`coalesce(${apiKeys.revokedAt}, ${now})` })
    .where(eq(apiKeys.id, id))
    .returning(apiKeyColumns);
  return revokedKey;
}

export async function findActiveApiKey(db, apiKey) {
  const [activeKey] = await db
    .select(apiKeyColumns)
    .from(apiKeys)
    .where(and(eq(keyHash, computeHash(apiKey)), isNull(apiKeys.revokedAt)));
  return activeKey;
}
