import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { Hono } from 'hono';
import { generateOpenApiDocument } from '../../http/openapi.js';

const CONTENT_SECURITY_POLICY =
  "default-src 'self' 'unsafe-inline' data:; frame-ancestors 'none'";

const { resolve } = createRequire(import.meta.url);

const STATIC_FILES = [
  { path: '/docs', filePath: resolve('./index.html'), type: 'text/html' },
  {
    path: '/docs/swagger-ui.css',
    filePath: resolve('swagger-ui-dist/swagger-ui.css'),
    type: 'text/css',
  },
  {
    path: '/docs/swagger-ui-bundle.js',
    filePath: resolve('swagger-ui-dist/swagger-ui-bundle.js'),
    type: 'text/javascript',
  },
];

/** Serves the OpenAPI document of `app`, and Swagger UI from the installed package. */
export function createDocsRoutes(app) {
  const routes = new Hono();

  let openApiDocument;
  routes.get('/openapi.json', async c => {
    openApiDocument ??= generateOpenApiDocument(app);
    return c.json(await openApiDocument);
  });

  for (const { path, filePath, type } of STATIC_FILES) {
    routes.get(path, async c =>
      c.body(await readFile(filePath), 200, {
        'Content-Type': `${type}; charset=utf-8`,
        'Content-Security-Policy': CONTENT_SECURITY_POLICY,
      }),
    );
  }

  return routes;
}
