import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';

import { getAxisTicks, getInvertedAxisTicks } from '~/lib/charts/axisTicks';

import { Text } from './Text';
import { PLOT_INSETS, TrendChartPlot, type PlotPoint } from './TrendChartPlot';

const MAX_FONT_SCALE = 1.3;
const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export interface TrendPoint extends PlotPoint {
  /** The horizontal axis label, such as `2 Jan`. */
  label: string;
  /** The tooltip, such as `2 Jan · 191 clicks`. */
  description: string;
}

interface TrendChartProps {
  /** Evenly spaced, oldest first. */
  points: readonly TrendPoint[];
  formatAxisValue: (value: number) => string;
  /** What the chart shows, in a sentence for screen readers. */
  summary: string;
  /** Puts the lowest value at the top, as positions need. */
  isInverted?: boolean;
  /** Extends an inverted axis up to this value. Without it, that axis fits the data. */
  minValue?: number;
  /** Extends the axis to at least this value, such as 100 for a score. */
  maxValue?: number;
  /** The smallest step of the axis. */
  precision?: number;
  height?: number;
}

/** A line chart for a card. Dragging, or a screen reader's adjust gesture, selects a point. */
export function TrendChart({
  points,
  formatAxisValue,
  summary,
  isInverted = false,
  minValue,
  maxValue = 0,
  precision = 1,
  height = 128,
}: TrendChartProps) {
  const [plotWidth, setPlotWidth] = useState(0);
  const [chosenIndex, setChosenIndex] = useState<number | null>(null);
  const lastIndex = points.length - 1;
  const lastValueIndex = points.map(({ value }) => value !== null).lastIndexOf(true);
  const selectedIndex = Math.min(chosenIndex ?? Math.max(lastValueIndex, 0), lastIndex);
  const description = points[selectedIndex]?.description;

  const values = points.flatMap(({ value, previousValue }) =>
    [value ?? [], previousValue ?? []].flat()
  );
  const ticks = isInverted
    ? getInvertedAxisTicks(values.concat(minValue ?? []))
    : getAxisTicks([...values, maxValue], precision);
  const labelIndexes = new Set([
    0,
    ...(lastIndex > 5 || lastIndex % 2 === 0 ? [lastIndex >> 1] : []),
    lastIndex,
  ]);

  function selectPoint(index: number) {
    if (index === selectedIndex || index < 0 || index > lastIndex) return;
    void selectionAsync();
    setChosenIndex(index);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    selectPoint(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1));
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={summary}
      aria-valuetext={description}
      accessibilityActions={STEP_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      className="flex-row gap-2.5">
      <View
        className="flex-1"
        onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}>
        <Tooltip text={description} offsetRatio={lastIndex > 0 ? selectedIndex / lastIndex : 0.5} />
        <View aria-hidden style={{ height }}>
          {plotWidth > 0 && (
            <View className="absolute" style={{ left: -PLOT_INSETS.left }}>
              <TrendChartPlot
                points={points}
                ticks={ticks}
                width={plotWidth + PLOT_INSETS.left + PLOT_INSETS.right}
                height={height}
                selectedIndex={selectedIndex}
                onSelect={selectPoint}
              />
            </View>
          )}
        </View>
        <View
          aria-hidden
          className={`h-5 flex-row ${lastIndex > 0 ? 'justify-between' : 'justify-center'}`}>
          {[...labelIndexes].map((index) => (
            <AxisLabel key={index} text={points[index]?.label} />
          ))}
        </View>
      </View>
      <View aria-hidden className="pointer-events-none mb-5 justify-end">
        <View
          className="flex-col-reverse justify-between"
          style={{
            height,
            paddingTop: PLOT_INSETS.top - 10,
            paddingBottom: PLOT_INSETS.bottom - 10,
          }}>
          {ticks.map((tick) => (
            <View key={tick} className="h-5 items-end justify-center">
              <AxisLabel text={formatAxisValue(tick)} />
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}

function AxisLabel({ text }: { text?: string }) {
  return (
    <Text variant="caption" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.15}>
      {text}
    </Text>
  );
}

/** The spacers keep the tooltip inside the plot and over the crosshair without measuring it. */
function Tooltip({ text, offsetRatio }: { text?: string; offsetRatio: number }) {
  return (
    <View className="-mx-1.5 -mb-px flex-row">
      <View style={{ flexGrow: offsetRatio }} />
      <View className="shrink rounded-lg bg-foreground px-2 py-1">
        <Text
          variant="captionStrong"
          color="surface"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {text}
        </Text>
      </View>
      <View style={{ flexGrow: 1 - offsetRatio }} />
    </View>
  );
}
