import type { CalendarDay, DayRange } from '~/contracts/calendarDay';
import type { DailyFigures, KeywordReport, Property, QueryFigures } from '~/contracts/search';

export interface AdapterOptions {
  baseUrl: string;
  requestTimeoutMs: number;
  nowMs: number;
}

export interface DailyRows {
  /** Days without data may be missing. */
  rows: DailyFigures[];
  /** The engine's own statement of where its provisional data starts, when it makes one. */
  firstIncompleteDay: CalendarDay | null;
}

export interface QueryRow extends QueryFigures {
  /** Null when the row covers its whole window. */
  day: CalendarDay | null;
}

export interface QueryWindow {
  range: DayRange;
  rows: QueryRow[];
}

export interface QueryWindows {
  current: QueryWindow;
  previous: QueryWindow | null;
}

/** One engine, bound to one call's credentials and time. Every method rejects with `AppError`. */
export interface SearchAdapter extends Pick<KeywordReport, 'isApproximate' | 'positionInterval'> {
  /** The current date in the time zone that the engine reports in. */
  today: CalendarDay;
  /** How far back the engine is known to keep daily figures. */
  retentionDayCount: number;
  listProperties(): Promise<Property[]>;
  /** May return rows outside `range`. */
  fetchDailyRows(propertyId: string, range: DayRange): Promise<DailyRows>;
  /** May return queries other than `keywords`; the caller matches them. */
  fetchKeywordWindows(propertyId: string, keywords: string[]): Promise<QueryWindows>;
  /** May return queries that do not contain `searchText`; the caller filters them. */
  fetchTopQueryWindow(propertyId: string, searchText?: string): Promise<QueryWindow>;
}
