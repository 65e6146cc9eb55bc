import { BarChart, type BarChartRenderBarProps } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';
import { ChartFrame, useChartProps, type ChartProps } from './ChartFrame';

const MIN_BAR_HEIGHT = 3;

interface ColumnChartProps extends ChartProps {
  /** The other bars are drawn lighter. Default: the last bar. */
  highlightedIndex?: number;
}

export function ColumnChart(props: ColumnChartProps) {
  const { highlightedIndex = props.points.length - 1 } = props;
  const chartProps = useChartProps(props);

  function renderBar({ bar, fill }: BarChartRenderBarProps) {
    const height = Math.max(bar.height, MIN_BAR_HEIGHT);
    return (
      <Rect
        key={bar.key}
        x={bar.x}
        y={bar.baselineY - height}
        width={bar.width}
        height={height}
        rx={Math.min(6, height / 2)}
        fill={fill}
        opacity={bar.dataIndex === highlightedIndex ? 1 : 0.32}
      />
    );
  }

  return (
    <ChartFrame>
      {width => (
        <BarChart
          {...chartProps}
          width={width}
          barWidthRatio={0.8}
          showYAxisLabels={false}
          showHorizontalGridLines={false}
          yDomain={{ includeZero: true, nice: false }}
          // chart-kit reserves the width of the y labels even when they are hidden.
          formatYLabel={() => ''}
          renderBar={renderBar}
        />
      )}
    </ChartFrame>
  );
}
