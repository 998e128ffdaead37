import { AppError } from '~/contracts/errors';

/** Reads a Firebase parameter or secret, which has a value only while a request is handled. */
export function readParameter(parameter: { name: string; value(): string }): string {
  const value = parameter.value();
  if (!value) throw new AppError('serverMisconfigured', `${parameter.name} is not set.`);
  return value;
}
