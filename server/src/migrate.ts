import { runCommand } from './command.js';
import { parseDatabaseUrl } from './config.js';
import { migrateDatabase } from './db/migrations.js';

await runCommand(async () => {
  const migrationCount = await migrateDatabase(parseDatabaseUrl(process.env));
  console.log(`Applied ${migrationCount} migrations`);
});
