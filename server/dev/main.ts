import { createApp } from '../src/app.js';
import { listenerConfigSchema, readConfig } from '../src/config.js';
import { startHttpListener } from '../src/http/listener.js';
import { systemClock } from '../src/lib/clock.js';
import { waitForShutdownSignal } from '../src/lib/signals.js';
import { exitOnSetupError, prepareDevDatabase } from './databases.js';
import { startDevEnvironment } from './environment.js';
import { createPreviewApp } from './preview-app.js';
import { seedDatabase } from './seed/index.js';
import { TEST_COACH_EMAIL, TEST_SIGN_IN_CODE, TEST_STUDENT_EMAIL } from './test-logins.js';

const databaseUrl = await prepareDevDatabase().catch(exitOnSetupError);
const config = readConfig(listenerConfigSchema);
const environment = await startDevEnvironment(databaseUrl, systemClock, ({ to, code }) => {
  console.log(`Sign-in code for ${to}: ${code}`);
});
await seedDatabase(environment.context);

const app = createPreviewApp(createApp(environment.context));
const listener = await startHttpListener(app, config.PORT, config.HOST).catch((error: unknown) => {
  console.error(`The API cannot listen on port ${config.PORT} (${String(error)}): free the port or set PORT.`);
  process.exit(1);
});
console.log(`API: http://localhost:${listener.port}`);
console.log(`Test logins: ${TEST_STUDENT_EMAIL} and ${TEST_COACH_EMAIL}, code ${TEST_SIGN_IN_CODE}`);

await waitForShutdownSignal();
await listener.close();
await environment.close();
