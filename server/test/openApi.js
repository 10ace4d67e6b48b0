import { readFileSync } from 'node:fs';
import Ajv from 'ajv/dist/2020.js';
import addFormats from 'ajv-formats';

export const openApiDocument = JSON.parse(
  readFileSync(new URL('../openapi.json', import.meta.url)),
);

/** Every operation of openapi.json, with its `method` and `path`. */
export const operations = Object.entries(openApiDocument.paths).flatMap(
  ([path, pathItem]) =>
    Object.entries(pathItem).map(([method, operation]) => ({
      ...operation,
      method: method.toUpperCase(),
      path,
    })),
);

const ajv = addFormats(new Ajv({ strict: false }));
const validatorsBySchema = new Map();

export function resolveReference(node) {
  if (!node?.$ref) {
    return node;
  }
  const [, , section, name] = node.$ref.split('/');
  return openApiDocument.components[section][name];
}

function getValidator(schema) {
  const key = JSON.stringify(schema);
  if (!validatorsBySchema.has(key)) {
    validatorsBySchema.set(
      key,
      ajv.compile({ ...schema, components: openApiDocument.components }),
    );
  }
  return validatorsBySchema.get(key);
}

function findOperation(method, url) {
  const { pathname } = new URL(url, 'http://localhost');
  return operations.find(
    operation =>
      operation.method === method &&
      new RegExp(`^${operation.path.replace('{id}', '[^/]+')}$`).test(pathname),
  );
}

/** Throws unless openapi.json describes this status and body for the route. */
export function assertDocumentedResponse({ method, url }, { status, body }) {
  const operation = findOperation(method, url);
  if (!operation) {
    return;
  }
  const label = `${method} ${operation.path} ${status}`;
  const response = resolveReference(operation.responses[status]);
  if (!response) {
    throw new Error(`${label} is not in openapi.json`);
  }
  const validate = getValidator(
    response.content?.['application/json'].schema ?? { type: 'null' },
  );
  if (!validate(body)) {
    throw new Error(
      `${label} differs from openapi.json: ${JSON.stringify(validate.errors)}`,
    );
  }
}
