import Svg, { Polygon, Polyline } from 'react-native-svg';

import { TONE_COLORS, type Tone } from '~/lib/theme/tone';
import { useColors } from '~/lib/theme/useColors';

const STROKE_WIDTH = 2;

interface SparklineProps {
  /** One value a step; the line bridges nulls. */
  values: readonly (number | null)[];
  width: number;
  height: number;
  tone?: Tone;
  /** Puts the lowest value at the top, as positions need. */
  isInverted?: boolean;
  /** The smallest range that the height stands for, so that a small wobble is drawn small. */
  minSpan?: number;
}

/** Decorative: the figures beside it carry its meaning. */
export function Sparkline({
  values,
  width,
  height,
  tone = 'accent',
  isInverted,
  minSpan = 0,
}: SparklineProps) {
  const color = useColors()[TONE_COLORS[tone].mark];
  const knownValues = values.filter((value) => value !== null);
  if (knownValues.length < 2) return null;

  const [lowest, highest] = [Math.min(...knownValues), Math.max(...knownValues)];
  const span = Math.max(highest - lowest, minSpan);
  const minimum = (lowest + highest - span) / 2;
  const points = values.flatMap((value, index) => {
    if (value === null) return [];
    const ratio = span === 0 ? Number(value > 0) / 2 : (value - minimum) / span;
    const x = STROKE_WIDTH + (index / (values.length - 1)) * (width - 2 * STROKE_WIDTH);
    const y = STROKE_WIDTH + (isInverted ? ratio : 1 - ratio) * (height - 3 * STROKE_WIDTH);
    return [{ x, y }];
  });
  const line = points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');
  const area = `${points[0]?.x},${height} ${line} ${points.at(-1)?.x},${height}`;

  return (
    <Svg width={width} height={height} aria-hidden>
      <Polygon points={area} fill={color} fillOpacity={0.11} />
      <Polyline
        points={line}
        fill="none"
        stroke={color}
        strokeWidth={STROKE_WIDTH}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
    </Svg>
  );
}
