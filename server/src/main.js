import { ConfigError, loadConfig } from './config.js';
import { createLogger } from './logger.js';
import { startServer } from './server.js';

function loadConfigOrExit() {
  try {
    return loadConfig(process.env);
  } catch (error) {
    if (!(error instanceof ConfigError)) {
      throw error;
    }
    console.error(error.message);
    process.exit(1);
  }
}

const config = loadConfigOrExit();
const logger = createLogger(config.logLevel);

// Node's default handler prints every property of the error, data included.
process.on('uncaughtException', error => {
  logger.fatal({ error }, 'Uncaught exception');
  process.exit(1);
});

const server = await startServer({ config, logger, clock: { now: Date.now } });
logger.info({ host: config.host, port: server.port }, 'Server started');

const signal = await new Promise(resolve => {
  process.on('SIGINT', resolve);
  process.on('SIGTERM', resolve);
});
await server.close();
logger.info({ signal }, 'Server stopped');
