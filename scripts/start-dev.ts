// Starts the API and then Metro, which receives this script's arguments. When either exits, both stop.
import { spawn, type ChildProcess } from 'node:child_process';
import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';

import { ROOT_DIRECTORY, SERVER_DIRECTORY } from './directories';
import { EXPO_CLI_PATH, OFFLINE_ENVIRONMENT } from './expo-cli';
import { requireServerPackages } from './prerequisites';

const API_READY_LINE = /^API: http:\/\/localhost:(?<port>\d+)$/;

const children: ChildProcess[] = [];

function stopChildren(): void {
  for (const child of children.splice(0)) child.kill();
}

function superviseChild(child: ChildProcess): void {
  children.push(child);
  child.on('exit', (exitCode) => {
    process.exitCode ??= exitCode ?? 1;
    stopChildren();
  });
}

/** Metro inherits the terminal, which it needs for its QR code and its key commands. */
function startMetro(apiPort: string): ChildProcess {
  const { values } = parseArgs({ options: { port: { type: 'string', default: '8081' } }, strict: false });
  console.log(`Browser preview: http://localhost:${values.port}`);
  return spawn(process.execPath, [EXPO_CLI_PATH, 'start', 'dev', '--dev-client', ...process.argv.slice(2)], {
    cwd: ROOT_DIRECTORY,
    env: {
      ...OFFLINE_ENVIRONMENT,
      EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
      ...process.env,
      EXPO_PUBLIC_DEV_API_PORT: apiPort,
    },
    stdio: 'inherit',
  });
}

requireServerPackages();

const api = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
  cwd: SERVER_DIRECTORY,
  stdio: ['ignore', 'pipe', 'inherit'],
});
superviseChild(api);
createInterface(api.stdout).on('line', (line) => {
  console.log(line);
  const apiPort = API_READY_LINE.exec(line)?.groups?.port;
  if (apiPort && !api.killed) superviseChild(startMetro(apiPort));
});

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => {
    process.exitCode = 0;
    stopChildren();
  });
}
