import { randomBytes } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { drizzle } from 'drizzle-orm/node-postgres';
import { createApp } from '../src/app.js';
import { generateOpenApiDocument } from '../src/http/openapi.js';

// The app handles no request here, so it needs no database and no real settings.
const app = createApp({
  config: {
    alarmCodeKey: randomBytes(32),
    rateLimitPerAddress: 1,
    rateLimitPerCaller: 1,
  },
  db: drizzle.mock(),
});

await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(await generateOpenApiDocument(app), null, 2)}\n`,
);
