import * as v from 'valibot';
import { isRoutingGraph } from './optimizer/travel/routingGraph.js';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];
const LOG_LEVELS = ['fatal', 'error', 'warn', 'info', 'debug', 'silent'];
const BASE64_32_BYTES = /^[A-Za-z0-9+/]{43}=$/;

function isSecureUrl(value) {
  const { protocol, hostname } = new URL(value);
  return (
    protocol === 'https:' ||
    (protocol === 'http:' && LOOPBACK_HOSTNAMES.includes(hostname))
  );
}

function defineInteger({ min, max, defaultValue }) {
  const message = `must be an integer from ${min} to ${max}`;
  return v.optional(
    v.pipe(
      v.string(),
      v.digits(message),
      v.transform(Number),
      v.minValue(min, message),
      v.maxValue(max, message),
    ),
    String(defaultValue),
  );
}

const urlSchema = v.pipe(v.string(), v.url('must be an absolute URL'));
const secureUrlSchema = v.pipe(
  urlSchema,
  v.check(isSecureUrl, 'must use https, unless its host is localhost'),
);

const databaseVariables = {
  DATABASE_URL: v.pipe(
    v.string(),
    v.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  ),
  DATABASE_POOL_SIZE: defineInteger({ min: 2, max: 500, defaultValue: 10 }),
};

const serverVariables = {
  ...databaseVariables,
  HOST: v.optional(v.string(), '127.0.0.1'),
  PORT: defineInteger({ min: 0, max: 65_535, defaultValue: 4000 }),
  PUBLIC_URL: v.pipe(
    secureUrlSchema,
    v.transform(value => value.replace(/\/+$/, '')),
  ),
  LOG_LEVEL: v.optional(
    v.picklist(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`),
    'info',
  ),
  ALARM_CODE_KEY: v.pipe(
    v.string(),
    v.regex(BASE64_32_BYTES, 'must be 32 bytes in base64'),
    v.transform(value => Buffer.from(value, 'base64')),
  ),
  OIDC_ISSUER_URL: secureUrlSchema,
  OIDC_CLIENT_ID: v.string(),
  OIDC_CLIENT_SECRET: v.string(),
  OIDC_SUBJECT_CLAIM: v.optional(v.string(), 'sub'),
  OIDC_SCOPE: v.optional(v.string(), 'openid email profile'),
  OIDC_PROMPT: v.optional(v.string(), 'login'),
  APP_REDIRECT_URIS: v.optional(
    v.pipe(
      v.string(),
      v.transform(value => value.split(',').map(uri => uri.trim())),
      v.array(urlSchema),
    ),
    'com.dropline.app:/oauth/callback',
  ),
  ROUTING_GRAPH_DIRECTORY: v.optional(
    v.pipe(
      v.string(),
      v.check(isRoutingGraph, 'must be the output of build-routing-graph'),
    ),
  ),
  TRUSTED_PROXY_COUNT: defineInteger({ min: 0, max: 10, defaultValue: 0 }),
  RATE_LIMIT_PER_CALLER: defineInteger({
    min: 1,
    max: 1e9,
    defaultValue: 1200,
  }),
  RATE_LIMIT_PER_ADDRESS: defineInteger({
    min: 1,
    max: 1e9,
    defaultValue: 6000,
  }),
};

export class ConfigError extends Error {}

function toCamelCase(name) {
  return name
    .toLowerCase()
    .replace(/_(.)/g, (_, letter) => letter.toUpperCase());
}

function parseVariables(variables, env) {
  const definedEntries = Object.entries(env).filter(([, value]) => value);
  const result = v.safeParse(
    v.object(variables, 'is required'),
    Object.fromEntries(definedEntries),
    { abortPipeEarly: true },
  );
  if (!result.success) {
    const lines = result.issues.map(
      issue => `  ${issue.path[0].key} ${issue.message}`,
    );
    throw new ConfigError(['Invalid configuration:', ...lines].join('\n'));
  }
  return Object.fromEntries(
    Object.entries(result.output).map(([name, value]) => [
      toCamelCase(name),
      value,
    ]),
  );
}

/** Validates the environment. `DATABASE_URL` becomes `databaseUrl`, and so on. */
export function loadConfig(env) {
  return parseVariables(serverVariables, env);
}

/** Validates only the variables that the CLI needs. */
export function loadDatabaseConfig(env) {
  return parseVariables(databaseVariables, env);
}
