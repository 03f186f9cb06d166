import { area, curveMonotoneX, line } from 'd3-shape';
import { Fragment } from 'react';
import Svg, { Circle, Line, Path, Text as SvgText } from 'react-native-svg';

import { DAY_MS, HOUR_MS } from '@/lib/time';
import { fontFamilies, useTheme } from '@/theme';

import { type ChartPoint, computeMinuteTicks, splitAtGaps } from './history-series';

export const PLOT_HEIGHT = 150;
export const PLOT_MARGIN = { top: 22, right: 22, bottom: 36, left: 44 };

const HOUR_TICKS = [0, 6, 12, 18, 24];
const BASELINE_Y = PLOT_HEIGHT - PLOT_MARGIN.bottom;

interface HistoryPlotProps {
  points: ChartPoint[];
  normalMin: number;
  width: number;
  markedPoint?: ChartPoint;
}

export function HistoryPlot({ points, normalMin, width, markedPoint }: HistoryPlotProps) {
  const { colors } = useTheme();
  const ticks = computeMinuteTicks(points, normalMin);
  const [low, , high] = ticks;
  const scaleX = (offsetMs: number) =>
    PLOT_MARGIN.left + (offsetMs / DAY_MS) * (width - PLOT_MARGIN.left - PLOT_MARGIN.right);
  const scaleY = (minutes: number) =>
    BASELINE_Y - ((minutes - low) / (high - low)) * (BASELINE_Y - PLOT_MARGIN.top);
  const getX = (point: ChartPoint) => scaleX(point.offsetMs);
  const getY = (point: ChartPoint) => scaleY(point.minutes);
  const buildLinePath = line(getX, getY).curve(curveMonotoneX);
  const buildAreaPath = area(getX, BASELINE_Y + 8, getY).curve(curveMonotoneX);
  const labelStyle = { fill: colors.textSecondary, fontFamily: fontFamilies.regular, fontSize: 11 };

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      {ticks.map((minutes) => (
        <Fragment key={minutes}>
          <Line
            x1={scaleX(0)}
            x2={scaleX(DAY_MS)}
            y1={scaleY(minutes)}
            y2={scaleY(minutes)}
            stroke={colors.separator}
          />
          <SvgText x={16} y={scaleY(minutes) + 4} {...labelStyle}>
            {minutes}
          </SvgText>
        </Fragment>
      ))}
      {HOUR_TICKS.map((hour) => (
        <SvgText
          key={hour}
          x={scaleX(hour * HOUR_MS)}
          y={PLOT_HEIGHT - 12}
          textAnchor="middle"
          {...labelStyle}
        >
          {String(hour).padStart(2, '0')}
        </SvgText>
      ))}
      {splitAtGaps(points).map((run) => (
        <Fragment key={run[0]?.offsetMs}>
          <Path d={buildAreaPath(run) ?? ''} fill={colors.accent} fillOpacity={0.14} />
          <Path
            d={buildLinePath(run) ?? ''}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Fragment>
      ))}
      {markedPoint && (
        <>
          <Line
            x1={getX(markedPoint)}
            x2={getX(markedPoint)}
            y1={getY(markedPoint)}
            y2={BASELINE_Y + 8}
            stroke={colors.accent}
            strokeDasharray="2 3"
          />
          <Circle
            cx={getX(markedPoint)}
            cy={getY(markedPoint)}
            r={5}
            fill={colors.accent}
            stroke={colors.onBrand}
            strokeWidth={2}
          />
        </>
      )}
    </Svg>
  );
}
