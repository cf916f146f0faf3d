import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import serveHandler from 'serve-handler';

import { ROOT_DIRECTORY } from '../../../scripts/directories';
import { runExpo } from '../../../scripts/expo-cli';
import { requireChromium, requireServerPackages } from '../../../scripts/prerequisites';

const SERVE_OPTIONS = {
  public: path.join(ROOT_DIRECTORY, 'dev/dist'),
  rewrites: [{ source: '**', destination: '/index.html' }],
};

/** Exports and serves the preview unless `PREVIEW_URL` names a running one. Returns Playwright's teardown. */
export default async function servePreview() {
  requireServerPackages();
  requireChromium();
  if (process.env.PREVIEW_URL) return undefined;

  runExpo(['export', '--platform', 'web', '--output-dir', 'dist', 'dev']);
  const server = createServer((request, response) => serveHandler(request, response, SERVE_OPTIONS));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return () => server.close();
}
