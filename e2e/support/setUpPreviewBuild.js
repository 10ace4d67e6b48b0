import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildPreview } from '../../dev/stack/previewServers.js';

export async function setup(project) {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'dropline-preview-'));
  await buildPreview(outputDirectory);
  project.provide('previewDirectory', outputDirectory);
  return () => rm(outputDirectory, { recursive: true });
}
