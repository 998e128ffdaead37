import { setTimeout } from 'node:timers/promises';

import type { Request, RequestHandler } from 'express';
import { ZodError } from 'zod/v3';

import type { Engine } from '~/contracts/engine';

import type { Account } from '../accountStore';
import { getPropertyId } from '../identifiers';

export type FailureName = 'unauthorized' | 'scopeMissing' | 'noAccess' | 'quota' | 'invalidRequest';

/** Thrown by an endpoint to answer with the engine's own form of that failure. */
export class ApiFailure extends Error {
  constructor(readonly failureName: FailureName) {
    super(`The stand-in answers with its ${failureName} failure.`);
  }
}

export interface EngineProtocol {
  engine: Engine;
  authenticate(request: Request): { account: Account; isValid: boolean } | undefined;
  failures: Record<FailureName, [status: number, body: object]>;
}

interface Endpoint {
  getBody(account: Account, request: Request): object;
  /** The answer under the `empty` fault. Without it, that fault does not apply. */
  emptyBody?: object;
}

/** Applies authentication, request counting and the account's fault around an endpoint. */
export function createApiHandler(protocol: EngineProtocol, endpoint: Endpoint): RequestHandler {
  return async (request, response) => {
    const sendFailure = (name: FailureName) => {
      const [status, body] = protocol.failures[name];
      response.status(status).json(body);
    };

    const session = protocol.authenticate(request);
    if (session) session.account.requestCounts[protocol.engine] += 1;
    if (!session?.isValid) return sendFailure('unauthorized');

    const { account } = session;
    const fault = account.faults[protocol.engine]?.name;
    if (fault === 'slow') await setTimeout(account.slowDelayMs, undefined, { ref: false });
    if (fault === 'quota' || fault === 'scopeMissing') return sendFailure(fault);
    if (fault === 'serverError') return void response.status(503).send('<h1>Unavailable</h1>');
    if (fault === 'malformed') return void response.type('json').send('{"rows":[{"keys":["20');
    if (fault === 'empty' && endpoint.emptyBody) return void response.json(endpoint.emptyBody);

    try {
      response.json(endpoint.getBody(account, request));
    } catch (error) {
      if (error instanceof ApiFailure) return sendFailure(error.failureName);
      if (error instanceof ZodError) return sendFailure('invalidRequest');
      throw error;
    }
  };
}

/** The host of the account's verified property with that ID. */
export function requirePropertyHost(account: Account, engine: Engine, propertyId: unknown): string {
  const prefix = account.prefixes.find((url) => engine === 'google' && url === propertyId);
  const host = prefix
    ? new URL(prefix).hostname
    : account.domains.find((domain) => getPropertyId(engine, domain) === propertyId);
  if (!host || account.faults[engine]?.name === 'noAccess') throw new ApiFailure('noAccess');
  return host;
}
