import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart, type BarChartRenderBarProps } from 'react-native-chart-kit/v2';
import { G, Rect, Text as SvgText } from 'react-native-svg';
import { spacing, typography } from '../../constants/theme';
import { useTheme } from '../theme/ThemeContext';
import { ChartFrame, useChartProps, type ChartProps } from './ChartFrame';
import { isAxisLabelVisible } from './isAxisLabelVisible';

const MIN_BAR_HEIGHT = 3;
/** chart-kit pads each side of the plot by about this much. */
const PLOT_PADDING = spacing.lg;
const LABEL_PROPS = { fontSize: typography.tab.fontSize, textAnchor: 'middle' } as const;

interface ColumnChartProps extends ChartProps {
  /** The bar that shows its value until another is tapped. Default: the last bar. */
  highlightedIndex?: number;
}

export function ColumnChart(props: ColumnChartProps) {
  const { points, formatValue, highlightedIndex: defaultIndex = points.length - 1 } = props;
  const { colors } = useTheme();
  const chartProps = useChartProps(props);
  const [tappedBar, setTappedBar] = useState<{ dataIndex: number; value: number } | null>(null);
  const isTappedBarCurrent = tappedBar && points[tappedBar.dataIndex]?.value === tappedBar.value;
  const highlightedIndex = isTappedBarCurrent ? tappedBar.dataIndex : defaultIndex;
  const labels = points.map(point => point.label);

  function renderBar(bar: BarChartRenderBarProps['bar'], plotWidth: number) {
    const isHighlighted = bar.dataIndex === highlightedIndex;
    const height = Math.max(bar.height, MIN_BAR_HEIGHT);
    const top = bar.baselineY - height;
    const textProps = {
      ...LABEL_PROPS,
      x: bar.x + bar.width / 2,
      fill: isHighlighted ? colors.text : colors.mutedText,
      fontWeight: isHighlighted ? '700' : '400',
    };

    return (
      <G key={bar.key}>
        <Rect
          x={bar.x}
          y={top}
          width={bar.width}
          height={height}
          rx={Math.min(6, height / 2)}
          fill={isHighlighted ? colors.chartSeries : colors.chartSeriesMuted}
        />
        {isHighlighted && (
          <SvgText {...textProps} y={top - 6}>
            {formatValue(bar.value)}
          </SvgText>
        )}
        {isAxisLabelVisible({ labels, width: plotWidth, highlightedIndex }, bar.dataIndex) && (
          <SvgText {...textProps} y={bar.baselineY + 18}>
            {labels[bar.dataIndex]}
          </SvgText>
        )}
      </G>
    );
  }

  return (
    <View style={styles.container}>
      <ChartFrame>
        {width => (
          <BarChart
            {...chartProps}
            width={width}
            barWidthRatio={0.88}
            showXAxisLabels={false}
            showYAxisLabels={false}
            showHorizontalGridLines={false}
            yDomain={{ includeZero: true, nice: false }}
            // chart-kit reserves the width of the y labels even when they are hidden.
            formatYLabel={() => ''}
            interaction={{ mode: 'tap', onSelect: setTappedBar }}
            tooltip={false}
            selectionAnimation={false}
            renderBar={({ bar }) => renderBar(bar, width - 2 * PLOT_PADDING)}
          />
        )}
      </ChartFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: -PLOT_PADDING, marginBottom: -spacing.sm },
});
