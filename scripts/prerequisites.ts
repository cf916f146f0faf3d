import { existsSync } from 'node:fs';
import path from 'node:path';

import { findChromium } from './chromium';
import { SERVER_DIRECTORY } from './directories';

export function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

export function requireServerPackages(): void {
  if (existsSync(path.join(SERVER_DIRECTORY, 'node_modules/tsx'))) return;
  exitWithMessage('The server\'s packages are not installed: run "npm ci --prefix server".');
}

export function requireChromium(): void {
  if (findChromium() !== undefined) return;
  exitWithMessage('Chromium was not found: install it, or set CHROMIUM_PATH to a Chromium or Chrome executable.');
}
