import { createServer, type Server } from 'node:http';
import { resolve } from 'node:path';

import sirv from 'sirv';

import type { Edition } from '@/shared/content';

import { runExpo } from './run-expo';

/** Exports the dev entry for the browser in production mode and serves it on the loopback address. */
export function startPreviewServer(edition: Edition, port: number): Server {
  const outputDirectory = resolve('generated/preview', edition);
  runExpo(edition, ['export', 'dev', '--platform', 'web', '--output-dir', outputDirectory]);
  return createServer(sirv(outputDirectory, { dotfiles: true })).listen(port, '127.0.0.1');
}
