import { spawnSync } from 'node:child_process';

import { SERVER_DIRECTORY } from './directories';
import { requireChromium, requireServerPackages } from './prerequisites';

requireServerPackages();
requireChromium();

// With an empty stdin the test server creates a database, drops it and exits. If PostgreSQL refuses, it prints the fix.
const { status } = spawnSync(process.execPath, ['--import', 'tsx', 'dev/test-server.ts'], {
  cwd: SERVER_DIRECTORY,
  stdio: ['ignore', 'ignore', 'inherit'],
});
process.exitCode = status ?? 1;
