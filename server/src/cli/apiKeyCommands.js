import {
  createApiKey,
  listApiKeys,
  revokeApiKey,
} from '../organizations/apiKeys.js';
import { findOrganization } from '../organizations/organizations.js';
import { nameSchema } from '../schemas/fields.js';
import {
  createDatabaseAction,
  createOptionParser,
} from './commanderAdapters.js';

async function assertOrganizationExists(db, orgId) {
  if (!(await findOrganization(db, orgId))) {
    throw new Error(`no organization has id "${orgId}"`);
  }
}

async function runCreateApiKey(db, { organization: orgId, name }) {
  await assertOrganizationExists(db, orgId);
  return createApiKey(db, { orgId, name, now: new Date().toISOString() });
}

async function runListApiKeys(db, { organization: orgId }) {
  await assertOrganizationExists(db, orgId);
  return listApiKeys(db, orgId);
}

async function runRevokeApiKey(db, { id }) {
  const apiKey = await revokeApiKey(db, { id, now: new Date().toISOString() });
  if (!apiKey) {
    throw new Error('no API key has that id; list-api-keys prints the ids');
  }
  return apiKey;
}

export function addApiKeyCommands(program) {
  program
    .command('create-api-key')
    .description('create a back-office API key and print it, once')
    .requiredOption('--organization <id>', 'organization id')
    .requiredOption(
      '--name <name>',
      'what the key is used for',
      createOptionParser(nameSchema),
    )
    .action(createDatabaseAction(runCreateApiKey));

  program
    .command('list-api-keys')
    .description("list an organization's API keys, without their secrets")
    .requiredOption('--organization <id>', 'organization id')
    .action(createDatabaseAction(runListApiKeys));

  program
    .command('revoke-api-key')
    .description('revoke an API key at once')
    .requiredOption('--id <id>', 'key id')
    .action(createDatabaseAction(runRevokeApiKey));
}
