// The API for the app's integration and end-to-end tests: `node --import tsx dev/test-server.ts`.
// Prints `{"apiUrl","databaseUrl"}` once it is ready, and drops its database on SIGTERM or when stdin closes.
import { once } from 'node:events';

import { createApp } from '../src/app.js';
import { startHttpListener } from '../src/http/listener.js';
import { waitForShutdownSignal } from '../src/lib/signals.js';
import { exitOnSetupError } from './databases.js';
import { createPreviewApp } from './preview-app.js';
import { createTestControls } from './test-controls.js';
import { startTestEnvironment } from './test-environment.js';

// Registered first, so that a signal during startup still drops the database.
const shutdownRequest = Promise.race([waitForShutdownSignal(), once(process.stdin.resume(), 'end')]);

const environment = await startTestEnvironment().catch(exitOnSetupError);
const app = createPreviewApp(createTestControls(environment), createApp(environment.context));
const listener = await startHttpListener(app, 0, '127.0.0.1');
console.log(JSON.stringify({ apiUrl: `http://127.0.0.1:${listener.port}`, databaseUrl: environment.databaseUrl }));

await shutdownRequest;
process.stdin.destroy();
await listener.close();
await environment.close();
