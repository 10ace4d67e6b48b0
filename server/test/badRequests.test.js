import { beforeEach, describe, expect, it } from 'vitest';
import { operations, resolveReference } from './openApi.js';
import {
  createSampleRequest,
  getAuthorizedClient,
  sendRequest,
  storeSampleRecords,
} from './sampleRequests.js';
import { useTestServer } from './testServer.js';

const NESTING_DEPTH = 50_000;
const DEEP_ARRAY_JSON = '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH);
const PLACEHOLDER = '<bad value>';

const BAD_STRINGS = [
  '',
  ' ',
  'a\0b',
  '\ud800',
  'x'.repeat(12_000),
  '__proto__',
  `'; "{a,b}" \\ $1 %`,
  '9'.repeat(30),
  '0000-01-01',
  '2027-02-31',
  '0000-01-01T00:00:00Z',
  '2027-02-31T00:00:00Z',
  '1900-01-01T00:00:00+23:59',
  '2999-12-31T23:59:59.999999999-23:59',
];

// JSON text, since JSON.stringify can write neither 1e999 nor such deep nesting.
const BAD_JSON_VALUES = [
  ...BAD_STRINGS.map(text => JSON.stringify(text)),
  ...[
    'null',
    'true',
    '-1',
    '0.5',
    '2147483648',
    '1e308',
    '1e999',
    '[]',
    '[null]',
    '{}',
  ],
  '{"__proto__":{"length":1},"toString":1}',
  DEEP_ARRAY_JSON,
];

const server = useTestServer();

/** Lists the path of every field that `schema` declares under the sample value. */
function listFieldPaths(schema, sample, path = []) {
  const { anyOf, oneOf, properties = {}, items } = resolveReference(schema);
  if (typeof sample !== 'object' || sample === null) {
    return [];
  }
  const variants = anyOf ?? oneOf;
  if (variants) {
    return variants.flatMap(variant => listFieldPaths(variant, sample, path));
  }
  const children = items
    ? Object.keys(sample).map(index => [index, items])
    : Object.entries(properties);
  return children.flatMap(([key, child]) => [
    [...path, key],
    ...listFieldPaths(child, sample[key], [...path, key]),
  ]);
}

function replaceField(body, path, json) {
  const copy = structuredClone(body);
  const parent = path.slice(0, -1).reduce((value, key) => value[key], copy);
  parent[path.at(-1)] = PLACEHOLDER;
  return JSON.stringify(copy).replace(JSON.stringify(PLACEHOLDER), () => json);
}

function createBadBodyRequests({ requestBody }, request) {
  if (!requestBody) {
    return [];
  }
  const paths = listFieldPaths(
    requestBody.content['application/json'].schema,
    request.body,
  );
  const uniquePaths = [...new Set(paths.map(path => path.join('.')))];
  return BAD_JSON_VALUES.flatMap(json => [
    { ...request, label: `body = ${json}`, rawBody: json },
    ...uniquePaths.map(path => ({
      ...request,
      label: `${path} = ${json}`,
      rawBody: replaceField(request.body, path.split('.'), json),
    })),
  ]);
}

function replaceParameter(request, parameter, value) {
  switch (parameter.in) {
    case 'path':
      return { ...request, id: value };
    case 'query':
      return {
        ...request,
        query: { ...request.query, [parameter.name]: value },
      };
    default:
      // HTTP itself cannot carry other characters in a header.
      return {
        ...request,
        headers: { [parameter.name]: value.replace(/[^ -~]/g, 'ÿ') },
      };
  }
}

function createBadParameterRequests({ parameters = [] }, request) {
  return parameters.flatMap(parameter =>
    BAD_STRINGS.map(value => ({
      ...replaceParameter(request, parameter, value),
      label: `${parameter.name} = ${value}`,
    })),
  );
}

beforeEach(() => storeSampleRecords(server));

describe.each(
  operations.filter(operation => operation.parameters ?? operation.requestBody),
)('$method $path', operation => {
  it(
    'answers no bad field or parameter with a 5xx',
    { timeout: 300_000 },
    async () => {
      const sample = createSampleRequest(operation);
      const requests = [
        ...createBadParameterRequests(operation, sample),
        ...createBadBodyRequests(operation, sample),
      ];
      const failures = [];

      for (const request of requests) {
        const { status } = await sendRequest(
          getAuthorizedClient(server, operation),
          operation,
          request,
        );
        if (status >= 500) {
          failures.push(request.label.slice(0, 100));
        }
      }

      expect(requests).not.toEqual([]);
      expect(failures).toEqual([]);
    },
  );
});

describe.each(operations.filter(operation => operation.requestBody))(
  'the body of $method $path',
  operation => {
    it.each([
      ['is cut off', 400, { rawBody: '{"id":' }],
      ['is empty', 400, { rawBody: '' }],
      ['is too large', 413, { rawBody: Buffer.alloc(21 * 1024 * 1024, ' ') }],
      [
        'is a form',
        415,
        { headers: { 'Content-Type': 'application/x-www-form-urlencoded' } },
      ],
    ])('%s and gets %i', async (_, expectedStatus, changes) => {
      const request = { ...createSampleRequest(operation), ...changes };

      const { status } = await sendRequest(
        getAuthorizedClient(server, operation),
        operation,
        request,
      );

      expect(status).toBe(expectedStatus);
    });
  },
);
