import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import { colors, heroLightColors, tones } from '@/theme';

const CHART_LINE = 'M16 112 C32 110 38 92 52 94 S72 108 88 92 S108 70 122 76 S146 66 166 48';
const REPORT_ROWS = [
  { y: 48, labelWidth: 44, valueColor: tones.positive.fill },
  { y: 66, labelWidth: 32, valueColor: tones.negative.fill },
  { y: 84, labelWidth: 50, valueColor: tones.positive.fill },
];

/** A rising portfolio chart behind a finished tax report. It scales to the height left for it. */
export function WelcomeIllustration(): ReactElement {
  return (
    <View aria-hidden style={styles.container}>
      <Svg width="100%" height="100%" viewBox="0 0 340 260" style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id="welcomeGlow">
            <Stop offset="0" stopColor={heroLightColors.aqua} stopOpacity={0.9} />
            <Stop offset="1" stopColor={heroLightColors.sky} stopOpacity={0} />
          </RadialGradient>
          <LinearGradient id="welcomeChartFill" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={tones.positive.fill} stopOpacity={0.24} />
            <Stop offset="1" stopColor={tones.positive.fill} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Ellipse cx={170} cy={130} rx={170} ry={130} fill="url(#welcomeGlow)" />
        <ChartCard />
        <ReportCard />
      </Svg>
    </View>
  );
}

function CardShape({ width, height }: { width: number; height: number }): ReactElement {
  return (
    <>
      <Rect
        x={-3}
        y={2}
        width={width + 6}
        height={height + 6}
        rx={23}
        fill={colors.accent}
        opacity={0.05}
      />
      <Rect
        x={-1}
        y={1}
        width={width + 2}
        height={height + 3}
        rx={21}
        fill={colors.accent}
        opacity={0.07}
      />
      <Rect width={width} height={height} rx={20} fill={colors.surface} />
    </>
  );
}

function ChartCard(): ReactElement {
  return (
    <G transform="translate(18 42) rotate(-5)">
      <CardShape width={192} height={146} />
      <Rect x={16} y={18} width={36} height={6} rx={3} fill={colors.inputBorder} />
      <Rect x={16} y={31} width={68} height={12} rx={6} fill={colors.accentPressed} />
      <Path d={`${CHART_LINE} V134 H16 Z`} fill="url(#welcomeChartFill)" />
      <Path
        d={CHART_LINE}
        fill="none"
        stroke={tones.positive.fill}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Circle cx={166} cy={48} r={9} fill={tones.positive.fill} opacity={0.2} />
      <Circle cx={166} cy={48} r={4.5} fill={tones.positive.fill} />
    </G>
  );
}

function ReportCard(): ReactElement {
  return (
    <G transform="translate(190 90) rotate(5)">
      <CardShape width={126} height={140} />
      <Rect x={16} y={20} width={52} height={10} rx={5} fill={colors.accentPressed} />
      {REPORT_ROWS.map(({ y, labelWidth, valueColor }) => (
        <G key={y}>
          <Rect x={16} y={y} width={labelWidth} height={6} rx={3} fill={colors.inputBorder} />
          <Rect x={86} y={y} width={24} height={6} rx={3} fill={valueColor} />
        </G>
      ))}
      <Rect x={16} y={110} width={94} height={10} rx={5} fill={tones.tax.tint} />
      <Rect x={16} y={110} width={56} height={10} rx={5} fill={tones.tax.fill} />
      <Circle cx={116} cy={6} r={20} fill={colors.accent} stroke={colors.surface} strokeWidth={4} />
      <Path
        d="M108 6 l6 6 l11 -12"
        fill="none"
        stroke={colors.surface}
        strokeWidth={3.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, minHeight: 96 },
});
