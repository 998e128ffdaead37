import type { Schema } from './schemas';

/** One callable Cloud Function, as both the app and the server see it. */
export interface CallableContract<Input = unknown, Output = unknown, Progress = unknown> {
  /** The name that `createFunctions` exports the function under. */
  name: string;
  input: Schema<Input>;
  output: Schema<Output>;
  /** The schema of the chunks that the function streams before its result. */
  progress?: Schema<Progress>;
  /** Applies to the function and to the app's request. */
  timeoutMs: number;
}

export function defineCallable<Input, Output, Progress = never>(
  contract: CallableContract<Input, Output, Progress>
): CallableContract<Input, Output, Progress> {
  return contract;
}
