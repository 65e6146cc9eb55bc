import { LineChart } from 'react-native-chart-kit/v2';
import { ChartFrame, useChartProps, type ChartProps } from './ChartFrame';

export function TrendChart(props: ChartProps) {
  const chartProps = useChartProps(props);
  return (
    <ChartFrame>
      {width => (
        <LineChart
          {...chartProps}
          width={width}
          area
          connectNulls
          showHorizontalGridLines
          yDomain={{ min: 'dataMin', max: 'dataMax', nice: true }}
        />
      )}
    </ChartFrame>
  );
}
