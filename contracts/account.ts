import { z } from 'zod/v3';

import { defineCallable } from './callable';

export const deleteAccountContract = defineCallable({
  name: 'deleteAccount',
  input: z.object({}),
  output: z.object({}),
  timeoutMs: 120_000,
});
