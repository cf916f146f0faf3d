export * from './accounts.js';
export * from './coaching.js';
export * from './operations.js';
export * from './records.js';
export * from './stats.js';
