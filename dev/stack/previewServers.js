import { build, createServer, preview } from 'vite';
import { BASE_CONFIG, PROJECT_DIRECTORY } from '../preview/viteConfig.js';
import { LOOPBACK_ADDRESS } from './ports.js';

/** The preview reaches the API under its own origin, so the API needs no CORS. */
function createServerOptions({ port, apiUrl }) {
  return {
    host: LOOPBACK_ADDRESS,
    port,
    strictPort: true,
    proxy: {
      '/api/': {
        target: apiUrl,
        changeOrigin: true,
        rewrite: path => path.slice('/api'.length),
      },
    },
  };
}

/** Serves the preview from its source, and reloads it on each change. */
export async function startPreview({ port, apiUrl }) {
  const server = await createServer({
    ...BASE_CONFIG,
    // Concurrent previews would overwrite each other's optimized dependencies.
    cacheDir: `${PROJECT_DIRECTORY}node_modules/.vite/preview-${port}`,
    server: {
      ...createServerOptions({ port, apiUrl }),
      fs: { allow: [PROJECT_DIRECTORY] },
    },
  });
  await server.listen();
  return server;
}

/** Bundles the preview with React's development build, which reports warnings. */
export async function buildPreview(outputDirectory) {
  await build({
    ...BASE_CONFIG,
    define: { ...BASE_CONFIG.define, 'process.env.NODE_ENV': '"development"' },
    logLevel: 'error',
    build: {
      outDir: outputDirectory,
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
    },
  });
}

export function serveBuiltPreview({ outputDirectory, port, apiUrl }) {
  return preview({
    ...BASE_CONFIG,
    build: { outDir: outputDirectory },
    preview: createServerOptions({ port, apiUrl }),
  });
}
