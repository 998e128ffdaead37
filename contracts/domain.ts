import { z } from 'zod/v3';

export const MAX_DOMAIN_LENGTH = 253;

const LABEL = '[a-z0-9](?:[a-z0-9-]{0,61}[a-z0-9])?';
const TOP_LEVEL_LABEL = '[a-z][a-z0-9-]{0,61}[a-z0-9]';

/** A normalized hostname: lowercase, punycode, at least two labels, and not an IP address. */
export const domainSchema = z
  .string()
  .max(MAX_DOMAIN_LENGTH)
  .regex(new RegExp(`^(?:${LABEL}\\.)+${TOP_LEVEL_LABEL}$`));
