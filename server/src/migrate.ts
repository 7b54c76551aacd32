import { parseDatabaseUrl } from './config.js';
import { migrateDatabase } from './db/migrations.js';

const migrationCount = await migrateDatabase(parseDatabaseUrl(process.env));
console.log(`Applied ${migrationCount} migrations`);
