import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { typography } from '../../constants/theme';
import { useTheme } from '../theme/ThemeContext';

type ChartPoint = {
  label: string;
  /** null is a period without data. */
  value: number | null;
};

export interface ChartProps {
  points: ChartPoint[];
  /** States the chart's conclusion, for screen readers. */
  accessibilityLabel: string;
  formatValue(value: number): string;
}

const CHART_HEIGHT = 150;

/** Returns the chart-kit props that the line and bar charts share. */
export function useChartProps({ points, accessibilityLabel, formatValue }: ChartProps) {
  const { colors } = useTheme();
  const pointDescriptions = points.flatMap(({ label, value }) =>
    value ? [`${label}: ${formatValue(value)}`] : [],
  );
  return {
    // Labels such as weekday initials repeat, so the x value is the point's index.
    data: points.map((point, index) => ({ key: String(index), value: point.value })),
    xKey: 'key' as const,
    yKey: 'value' as const,
    height: CHART_HEIGHT,
    legend: false,
    accessibilityLabel: [accessibilityLabel, ...pointDescriptions].join('. '),
    formatXLabel: (key: unknown) => points[Number(key)]?.label ?? '',
    formatYLabel: formatValue,
    theme: {
      background: colors.surface,
      plotBackground: colors.surface,
      grid: colors.border,
      axis: colors.border,
      text: colors.mutedText,
      mutedText: colors.mutedText,
      series: [colors.chartSeries],
      typography: { axisLabelSize: typography.tab.fontSize },
    },
  };
}

/** Measures the available width, which chart-kit needs as a number. */
export function ChartFrame({ children }: { children(width: number): ReactNode }) {
  const [width, setWidth] = useState(0);
  return (
    <View style={styles.frame} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      {width > 0 && children(width)}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { height: CHART_HEIGHT } });
