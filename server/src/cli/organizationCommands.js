import { Option } from 'commander';
import {
  createOrganization,
  listOrganizations,
  updateOrganization,
} from '../organizations/organizations.js';
import {
  idSchema,
  nameSchema,
  timeOfDaySchema,
  timeZoneSchema,
} from '../schemas/fields.js';
import {
  createDatabaseAction,
  createOptionParser,
} from './commanderAdapters.js';

const OPTIONS = [
  { flags: '--id <id>', description: 'organization id', schema: idSchema },
  {
    flags: '--name <name>',
    description: 'name shown in the app',
    schema: nameSchema,
  },
  {
    flags: '--time-zone <zone>',
    description: 'IANA time zone, such as America/Chicago',
    schema: timeZoneSchema,
  },
  {
    flags: '--day-start-time <HH:mm>',
    description: 'local time at which a work day begins',
    schema: timeOfDaySchema,
  },
];

function addOptions(command, requiredNames) {
  for (const { flags, description, schema } of OPTIONS) {
    const option = new Option(flags, description);
    option.argParser(createOptionParser(schema));
    option.makeOptionMandatory(requiredNames.includes(option.name()));
    command.addOption(option);
  }
  return command;
}

async function runCreateOrganization(db, options) {
  const organization = await createOrganization(db, options);
  if (!organization) {
    throw new Error(`an organization with id "${options.id}" already exists`);
  }
  return organization;
}

async function runUpdateOrganization(db, options) {
  const organization = await updateOrganization(db, options);
  if (!organization) {
    throw new Error(`no organization has id "${options.id}"`);
  }
  return organization;
}

export function addOrganizationCommands(program) {
  addOptions(program.command('create-organization'), ['name', 'time-zone'])
    .description('create an organization')
    .action(createDatabaseAction(runCreateOrganization));

  addOptions(program.command('update-organization'), ['id'])
    .description("change an organization's name, time zone or day start")
    .action(createDatabaseAction(runUpdateOrganization));

  program
    .command('list-organizations')
    .description('list the organizations')
    .action(createDatabaseAction(listOrganizations));
}
