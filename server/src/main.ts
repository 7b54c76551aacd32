import { once } from 'node:events';
import { parseConfig } from './config.js';
import {
  closeDependencies,
  createDependencies,
  startServer,
} from './server.js';
import { systemClock } from './time.js';

const dependencies = createDependencies(parseConfig(process.env), systemClock);
const server = await startServer(dependencies);
dependencies.logger.info({ apiUrl: server.apiUrl }, 'Server started');

await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
await server.stop();
await closeDependencies(dependencies);
dependencies.logger.info('Server stopped');
