import { and, eq, sql } from 'drizzle-orm';
import { organizations, users } from '../db/schema/index.js';

/** An account is `{ user, organization }`. Select it from `users` joined to `organizations`. */
export const accountColumns = {
  user: {
    id: users.id,
    name: users.name,
    role: users.role,
    active: users.active,
    orgId: users.orgId,
    breakAllowanceMin: users.breakAllowanceMin,
    timeZone: sql`coalesce(${users.timeZone}, ${organizations.timeZone})`,
    lastSeenAt: users.lastSeenAt,
  },
  organization: organizations,
};

async function findAccountWhere(db, condition) {
  const [account] = await db
    .select(accountColumns)
    .from(users)
    .innerJoin(organizations, eq(organizations.id, users.orgId))
    .where(condition);
  return account;
}

export function findAccount(db, { orgId, userId }) {
  return findAccountWhere(
    db,
    and(eq(users.orgId, orgId), eq(users.id, userId)),
  );
}

export function findActiveAccountBySubject(
  db,
  { ssoSubject, isCaseSensitive },
) {
  return findAccountWhere(
    db,
    and(
      sql`${users.active} and lower(${users.ssoSubject}) = lower(${ssoSubject})`,
      isCaseSensitive ? eq(users.ssoSubject, ssoSubject) : undefined,
    ),
  );
}

/** Skips a row that a back-office batch has locked, so no request waits for it. */
export async function updateLastSeenAt(db, user, now) {
  await db.execute(sql`
    update users set last_seen_at = ${now}
    where (org_id, id) in (
      select org_id, id from users
      where org_id = ${user.orgId} and id = ${user.id}
      for no key update skip locked
    )`);
}
