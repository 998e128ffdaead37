import recordsMigration from './001-records';
import connectionsMigration from './002-connections';
import searchMigration from './003-search';
import sslMigration from './004-ssl';
import auditMigration from './005-audit';
import syncMigration from './006-sync';
import keywordsMigration from './007-keywords';
import inspectionMigration from './008-inspection';
import speedMigration from './009-speed';
import insightsMigration from './010-insights';

/** Entry N raises `user_version` to N + 1. Append only: a released migration never changes. */
export const MIGRATIONS: readonly string[] = [
  recordsMigration,
  connectionsMigration,
  searchMigration,
  sslMigration,
  auditMigration,
  syncMigration,
  keywordsMigration,
  inspectionMigration,
  speedMigration,
  insightsMigration,
];
