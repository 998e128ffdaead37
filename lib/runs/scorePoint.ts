/** The score of one audit or speed test. */
export interface ScorePoint {
  score: number;
  ranAtMs: number;
}
