import { createBackend, type Backend } from '~/lib/backend/backend';
import type { Database } from '~/lib/database/database';
import { openDatabase } from '~/lib/database/openDatabase';
import { createTaskStore, type TaskStore } from '~/lib/tasks/taskStore';

import type { Services } from './services';

/** The handed-in services and the objects built on them. Operations in `lib/` take it first. */
export interface Runtime extends Services {
  database: Database;
  backend: Backend;
  tasks: TaskStore;
}

export async function createRuntime(services: Services): Promise<Runtime> {
  return {
    ...services,
    database: await openDatabase(await services.openSqlConnection()),
    backend: createBackend(services.firebase, services.network),
    tasks: createTaskStore(),
  };
}
