import { createServer, type Server } from 'node:http';
import { resolve } from 'node:path';

import sirv from 'sirv';

import type { Edition } from '@/shared/content';

import { runExpo } from './run-expo';

/** Exports the dev entry for the browser in production mode and serves it on the loopback address. */
export function startPreviewServer(edition: Edition, port: number): Server {
  const outputDirectory = resolve('generated/preview', edition);
  // The Expo CLI accepts the project root only as the last argument.
  runExpo(edition, ['export', '--platform', 'web', '--output-dir', outputDirectory, 'dev']);
  return createServer(sirv(outputDirectory, { dotfiles: true })).listen(port, '127.0.0.1');
}
