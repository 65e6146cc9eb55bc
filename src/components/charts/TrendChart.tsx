import { LineChart, type LineChartDotRenderProps } from 'react-native-chart-kit/v2';
import { Circle } from 'react-native-svg';
import { useTheme } from '../theme/ThemeContext';
import { ChartFrame, useChartProps, type ChartProps } from './ChartFrame';

/** Extends the y axis past the data, so that a flat or single-point series has a range. */
const DOMAIN_MARGIN_FRACTION = 0.05;

export function TrendChart(props: ChartProps) {
  const { colors } = useTheme();
  const chartProps = useChartProps(props);
  const values = props.points.map(point => point.value).filter(value => value !== null);
  const lastIndex = props.points.map(point => point.value !== null).lastIndexOf(true);
  const yDomain = {
    min: Math.floor(Math.min(...values) * (1 - DOMAIN_MARGIN_FRACTION)),
    max: Math.ceil(Math.max(...values) * (1 + DOMAIN_MARGIN_FRACTION)),
    nice: true,
  };

  function renderDot({ dataIndex, x, y, color }: LineChartDotRenderProps) {
    return dataIndex === lastIndex ? (
      <Circle cx={x} cy={y} r={5.5} fill={color} stroke={colors.surface} strokeWidth={2} />
    ) : null;
  }

  return (
    <ChartFrame>
      {width => (
        <LineChart
          {...chartProps}
          width={width}
          area
          areaFill={{ fromOpacity: 0.1, toOpacity: 0.1 }}
          connectNulls
          showHorizontalGridLines
          labelStrategy="skip"
          yDomain={values.length > 0 ? yDomain : undefined}
          renderDot={renderDot}
        />
      )}
    </ChartFrame>
  );
}
