import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { getLocalUrl, probePort } from '../../dev/stack/ports.js';
import {
  buildPreview,
  serveBuiltPreview,
} from '../../dev/stack/previewServers.js';
import { launchChromium } from '../support/launchChromium.js';

/** Builds and serves the preview, and resolves to `{ browser, previewUrl, stop }`. */
export async function startPreviewBrowser() {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'dropline-preview-'));
  await buildPreview(outputDirectory);
  const port = await probePort(0);
  const previewUrl = getLocalUrl(port);
  // Each page intercepts its API requests, so none reaches this proxy target.
  const apiUrl = previewUrl;
  const server = await serveBuiltPreview({ outputDirectory, port, apiUrl });
  const browser = await launchChromium();

  async function stop() {
    await browser.close();
    await server.close();
    await rm(outputDirectory, { recursive: true });
  }
  return { browser, previewUrl, stop };
}
