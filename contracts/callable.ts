import type { z } from 'zod';

/** One callable Cloud Function, as both the app and the server see it. */
export interface CallableContract<Input = unknown, Output = unknown, Progress = unknown> {
  /** The name that `createFunctions` exports the function under. */
  name: string;
  input: z.ZodType<Input>;
  output: z.ZodType<Output>;
  /** The schema of the chunks that the function streams before its result. */
  progress?: z.ZodType<Progress>;
  /** Applies to the function and to the app's request. */
  timeoutMs: number;
}

export function defineCallable<Input, Output, Progress = never>(
  contract: CallableContract<Input, Output, Progress>
): CallableContract<Input, Output, Progress> {
  return contract;
}
