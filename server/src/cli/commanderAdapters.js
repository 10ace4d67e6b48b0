import { InvalidArgumentError } from 'commander';
import * as v from 'valibot';
import { loadDatabaseConfig } from '../config.js';
import { createDatabase } from '../db/database.js';
import { isDatabaseUnavailableError } from '../db/errors.js';
import { createLogger } from '../logger.js';

const UNDEFINED_TABLE_SQLSTATE = '42P01';

/** Creates an action that prints the result of `run(db, options)` as JSON. */
export function createDatabaseAction(run) {
  return async options => {
    const config = loadDatabaseConfig(process.env);
    const db = createDatabase(config, createLogger('silent'));
    try {
      console.log(JSON.stringify(await run(db, options), null, 2));
    } finally {
      await db.$client.end();
    }
  };
}

/** Adapts a valibot schema to a commander option parser. */
export function createOptionParser(schema) {
  return value => {
    const result = v.safeParse(schema, value);
    if (!result.success) {
      throw new InvalidArgumentError(`It ${result.issues[0].message}.`);
    }
    return result.output;
  };
}

export function describeCommandError(error) {
  const { code, message } = error.cause ?? error;
  if (isDatabaseUnavailableError(error)) {
    return `cannot reach the database at DATABASE_URL (${message || code})`;
  }
  if (code === UNDEFINED_TABLE_SQLSTATE) {
    return 'the database has no tables; run the migrate command first';
  }
  return message;
}
