import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { organizations } from '../db/schema/index.js';

/** Returns undefined if the id is taken. */
export async function createOrganization(db, { id = randomUUID(), ...fields }) {
  const [organization] = await db
    .insert(organizations)
    .values({ id, ...fields })
    .onConflictDoNothing()
    .returning();
  return organization;
}

/** Returns undefined if the id is unknown. */
export async function updateOrganization(db, fields) {
  const [organization] = await db
    .update(organizations)
    .set(fields)
    .where(eq(organizations.id, fields.id))
    .returning();
  return organization;
}

export async function findOrganization(db, id) {
  const [organization] = await db
    .select()
    .from(organizations)
    .where(eq(organizations.id, id));
  return organization;
}

export function listOrganizations(db) {
  return db.select().from(organizations).orderBy(organizations.name);
}
