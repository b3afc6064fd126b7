import type { ServerContext } from './context';
import { connectDatabase } from './infrastructure/database/database';
import { deriveKeys } from './infrastructure/keys';
import { createBufferedStdout, createLogger } from './infrastructure/logger';
import { MediaStore } from './infrastructure/media/media-store';
import type { Settings } from './settings';

export type BaseContext = Pick<ServerContext, 'settings' | 'keys' | 'logger' | 'database' | 'mediaStore'>;

/** Creates the dependencies that are the same in production, development and tests. */
export function createBaseContext(settings: Settings, logDestination = createBufferedStdout()): BaseContext {
  const logger = createLogger(settings.LOG_LEVEL, logDestination);
  return {
    settings,
    logger,
    keys: deriveKeys({ signingSecret: settings.SIGNING_SECRET, encryptionSecret: settings.ENCRYPTION_SECRET }),
    database: connectDatabase({ databaseUrl: settings.DATABASE_URL, poolSize: settings.DATABASE_POOL_SIZE, logger }),
    mediaStore: new MediaStore(settings.MEDIA_DIRECTORY),
  };
}
