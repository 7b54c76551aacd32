import { runCommand } from './command.js';
import { parseDatabaseSettings } from './config.js';
import { migrateDatabase } from './db/migrations.js';

await runCommand(async () => {
  const migrationCount = await migrateDatabase(
    parseDatabaseSettings(process.env)
  );
  console.log(`Applied ${migrationCount} migrations`);
});
