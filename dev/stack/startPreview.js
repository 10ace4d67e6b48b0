import { createServer } from 'vite';
import { createViteConfig } from '../preview/createViteConfig.js';

export async function startPreview({ port, apiUrl }) {
  const server = await createServer(createViteConfig({ port, apiUrl }));
  await server.listen();
  return server;
}
