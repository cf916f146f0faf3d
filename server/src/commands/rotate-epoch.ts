import { databaseConfigSchema, readConfig } from '../config.js';
import { connectDatabase } from '../db/database.js';
import { rotateEpoch } from '../features/sync/cursor.js';
import { createLogger } from '../lib/logger.js';

const database = connectDatabase(readConfig(databaseConfigSchema).DATABASE_URL, createLogger('warn'));
await rotateEpoch(database);
await database.$client.end();
console.log('Rotated the sync epoch. Each device uploads all of its records at its next sync.');
