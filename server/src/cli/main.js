import { Command } from 'commander';
import { migrateDatabase } from '../db/migrate.js';
import { addApiKeyCommands } from './apiKeyCommands.js';
import {
  createDatabaseAction,
  describeCommandError,
} from './commanderAdapters.js';
import { addOrganizationCommands } from './organizationCommands.js';
import { addRoutingGraphCommands } from './routingGraphCommands.js';

const program = new Command('dropline').description(
  'Administers the Dropline database at DATABASE_URL.',
);

program
  .command('migrate')
  .description('apply the pending database migrations')
  .action(
    createDatabaseAction(async db => {
      await migrateDatabase(db);
      return { isMigrated: true };
    }),
  );
addOrganizationCommands(program);
addApiKeyCommands(program);
addRoutingGraphCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  program.error(`error: ${describeCommandError(error)}`);
}
