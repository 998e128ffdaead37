import type { DayRange } from '~/contracts/calendarDay';
import type { Engine } from '~/contracts/engine';
import type { KeywordFigures, KeywordReport } from '~/contracts/search';

import type { Keyword } from './keywordStore';

/** The period and source that a site's keyword figures from one engine share. */
export interface KeywordWindow extends Pick<KeywordReport, 'isApproximate' | 'positionInterval'> {
  engine: Engine;
  range: DayRange;
  /** False when the engine has no figures for the 28 days before `range`. */
  isComparable: boolean;
  fetchedAtMs: number;
}

export interface KeywordSnapshot extends Pick<KeywordFigures, 'current' | 'previous'> {
  /** Left unparsed, because a long list draws only its visible rows. See `listPositionPoints`. */
  positionsJson: string;
}

export interface TrackedKeyword extends Keyword {
  /** Null until the engine has been asked about this keyword. */
  snapshot: KeywordSnapshot | null;
}

export interface KeywordList {
  /** Null until the first refresh from this engine. */
  keywordWindow: KeywordWindow | null;
  /** Oldest first. */
  keywords: TrackedKeyword[];
}
