import { runCleanups } from '~/tests/support/cleanups';

// The Functions emulator starts a process for each concurrent call, which takes seconds under load.
jest.setTimeout(60_000);

afterEach(runCleanups);
