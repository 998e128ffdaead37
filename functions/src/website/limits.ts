export const MAX_PAGE_BYTES = 3 * 1024 * 1024;
/** For everything that is not a page. Google reads this much of robots.txt. */
export const MAX_FILE_BYTES = 500 * 1024;
export const MAX_REDIRECT_COUNT = 10;
export const MAX_CONCURRENCY = 10;
export const THROTTLED_CONCURRENCY = 2;

export interface Timeouts {
  /** One URL with its redirects, its retry and its body. Time spent queued does not count. */
  pageTimeoutMs: number;
  parseTimeoutMs: number;
  /** The pause before retrying a throttled request that has no Retry-After. */
  retryDelayMs: number;
  /** All of one audit's requests. */
  auditTimeoutMs: number;
}

export const DEFAULT_TIMEOUTS: Timeouts = {
  pageTimeoutMs: 10_000,
  parseTimeoutMs: 3000,
  retryDelayMs: 1000,
  auditTimeoutMs: 60_000,
};
