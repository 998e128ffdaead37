import { LineChart, type LineChartDotRenderProps } from 'react-native-chart-kit/v2';
import { Circle, Line } from 'react-native-svg';

import type { AxisTicks } from '~/lib/charts/axisTicks';
import { LIGHT_COLORS } from '~/lib/theme/tokens';
import { useColors } from '~/lib/theme/useColors';

/** The margin that `LineChart` keeps around its plot when it draws no labels. */
export const PLOT_INSETS = { top: 16, right: 18, bottom: 12, left: 10 };

const MAX_DOTTED_POINT_COUNT = 12;

export interface PlotPoint {
  /** Null leaves a gap in the line. */
  value: number | null;
  /** Drawn dashed. */
  previousValue?: number | null;
}

interface TrendChartPlotProps {
  points: readonly PlotPoint[];
  ticks: AxisTicks;
  width: number;
  height: number;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** The lines of a `TrendChart`, which draws the labels itself so that they follow the font scale. */
export function TrendChartPlot({
  points,
  ticks,
  width,
  height,
  selectedIndex,
  onSelect,
}: TrendChartPlotProps) {
  const colors = useColors();
  // `LineChart` fills from its lowest value upwards, so an inverted axis plots negated values.
  const [bottom, , top] = ticks;
  const sign = top > bottom ? 1 : -1;
  const toPlotValue = (value: number | null = null) => (value === null ? null : sign * value);
  const data = points.map(({ value, previousValue }, index) => ({
    index,
    current: toPlotValue(value),
    previous: toPlotValue(previousValue),
  }));
  const hasValue = (index: number) => typeof points[index]?.value === 'number';

  function renderDot({ dataIndex, x, y }: LineChartDotRenderProps) {
    const isIsolated = !hasValue(dataIndex - 1) && !hasValue(dataIndex + 1);
    if (!isIsolated && points.length > MAX_DOTTED_POINT_COUNT) return null;
    return <Circle cx={x} cy={y} r={3} fill={colors.accent} />;
  }

  function renderActiveDot({ seriesKey, x, y }: LineChartDotRenderProps) {
    const isCurrent = seriesKey === 'current';
    const fill = isCurrent ? colors.foreground : colors.outline;
    return (
      <Circle
        cx={x}
        cy={y}
        r={isCurrent ? 5.5 : 4}
        fill={fill}
        stroke={colors.surface}
        strokeWidth={2}
      />
    );
  }

  return (
    <LineChart
      data={data}
      xKey="index"
      series={[
        {
          yKey: 'previous',
          color: colors.outline,
          strokeWidth: 1.5,
          strokeDasharray: [3, 4],
          dot: false,
        },
        {
          yKey: 'current',
          color: colors.accent,
          strokeWidth: 2.5,
          area: true,
          areaFill: {
            fromColor: LIGHT_COLORS.brand,
            toColor: LIGHT_COLORS.brand,
            fromOpacity: 0.4,
            toOpacity: 0,
          },
        },
      ]}
      width={width}
      height={height}
      theme={{ background: 'transparent', plotBackground: 'transparent' }}
      curve="monotone"
      yDomain={[sign * bottom, sign * top]}
      referenceLines={ticks.map((tick) => ({
        y: sign * tick,
        color: colors.border,
        opacity: 1,
        strokeWidth: 1,
      }))}
      labelStrategy="hide"
      formatYLabel={() => ''}
      yAxisLabelWidth={0}
      legend={false}
      tooltip={false}
      selectedIndex={selectedIndex}
      crosshair
      renderCrosshair={({ x, plot }) => (
        <Line x1={x} x2={x} y1={0} y2={plot.y + plot.height} stroke={colors.foreground} />
      )}
      renderDot={renderDot}
      renderActiveDot={renderActiveDot}
      interaction={{
        mode: 'scrub',
        deselectOnOutsidePress: false,
        onSelect: ({ index }) => onSelect(index),
      }}
    />
  );
}
