import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Polyline, Rect, Text as SvgText } from 'react-native-svg';
import { parseCalendarDate } from '../../domain/calendarDate';
import { describeScoreSeries, type ScoreSeries } from '../../domain/score';
import { CHART_FONT_SIZE, layOutScoreChart } from '../../domain/scoreChart';
import { useCurrentTime } from '../../services/useCurrentTime';
import { useFormatter } from '../../ui/FormatterProvider';
import { useTheme } from '../../ui/theme/ThemeContext';
import { createTextStyle } from '../../ui/theme/typography';

const CHART_HEIGHT = 176;
// Larger text would leave the line too little width. The score list has the same values at full size.
const MAX_CHART_SCALE = 1.3;
const POINT_RADIUS = 4;
// Above this count, markers would overlap and hide the line.
const MAX_MARKER_COUNT = 24;

function ChartDrawing({ series, width }: { series: ScoreSeries; width: number }): ReactNode {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const now = useCurrentTime();
  const chart = layOutScoreChart(series, width, CHART_HEIGHT);
  const markers = chart.points.length > MAX_MARKER_COUNT ? chart.points.slice(-1) : chart.points;
  const textProps = {
    fill: colors.textSecondary,
    fontSize: CHART_FONT_SIZE,
    fontFamily: createTextStyle('caption', 'regular', 1).fontFamily,
  };
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${CHART_HEIGHT}`}>
      {chart.bands.map(({ label, rectangle, isShaded, labelPosition }) => (
        <G key={label}>
          <Rect {...rectangle} fill={colors.surfaceMuted} fillOpacity={isShaded ? 0.7 : 0.25} />
          <SvgText {...textProps} {...labelPosition}>
            {label}
          </SvgText>
        </G>
      ))}
      {chart.totalTicks.map(({ total, position }) => (
        <SvgText key={total} {...textProps} {...position}>
          {String(total)}
        </SvgText>
      ))}
      {chart.dateTicks.map(({ date, position }) => (
        <SvgText key={date} {...textProps} {...position}>
          {formatter.formatShortDate(parseCalendarDate(date), now)}
        </SvgText>
      ))}
      <Polyline
        points={chart.polylinePoints}
        fill="none"
        stroke={colors.primary}
        strokeWidth={2.25}
        strokeLinejoin="round"
      />
      {markers.map(({ scoreId, x, y }) => (
        <Circle
          key={scoreId}
          cx={x}
          cy={y}
          r={POINT_RADIUS}
          fill={scoreId === series.latestScore.id ? colors.primary : colors.surface}
          stroke={colors.primary}
          strokeWidth={1.75}
        />
      ))}
    </Svg>
  );
}

export function ScoreChartView({ series }: { series: ScoreSeries }): ReactNode {
  const { fontScale } = useTheme();
  const formatter = useFormatter();
  const [width, setWidth] = useState(0);
  const scale = Math.min(fontScale, MAX_CHART_SCALE);
  return (
    <View
      accessible
      role="img"
      aria-label={describeScoreSeries(series, (date) =>
        formatter.formatDate(parseCalendarDate(date), 'long'),
      )}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={{ height: CHART_HEIGHT * scale }}
    >
      {width > 0 && <ChartDrawing series={series} width={width / scale} />}
    </View>
  );
}
