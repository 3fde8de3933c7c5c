import { useIsFocused } from 'expo-router';
import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationKeyframes } from 'react-native-reanimated';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { heroLightColors, sizes } from '@/theme';

const RADIUS = 230;
/** Extends the backdrop above the screen, so that overscroll shows no edge. */
const OVERSCROLL_HEIGHT = 260;

function createDrift(translateX: number, translateY: number): CSSAnimationKeyframes {
  return {
    from: { transform: [{ translateX: 0 }, { translateY: 0 }] },
    to: { transform: [{ translateX }, { translateY }] },
  };
}

const gradientLayers = [
  { color: heroLightColors.sky, x: '85%', y: 40, drift: createDrift(-120, 50), durationMs: 13_000 },
  {
    color: heroLightColors.aqua,
    x: '12%',
    y: 90,
    drift: createDrift(110, -30),
    durationMs: 11_000,
  },
  {
    color: heroLightColors.mint,
    x: '62%',
    y: 170,
    drift: createDrift(-110, -30),
    durationMs: 9_000,
  },
] as const;

/** Three overlapping radial gradients that drift while the screen has focus. */
export function HeroBackdrop(): ReactElement {
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  return (
    <View aria-hidden style={styles.backdrop}>
      {gradientLayers.map(({ color, x, y, drift, durationMs }) => (
        <Animated.View
          key={color}
          style={[
            styles.layer,
            {
              left: x,
              top: OVERSCROLL_HEIGHT + y,
              animationName: drift,
              animationDuration: durationMs,
              animationDirection: 'alternate',
              animationIterationCount: 'infinite',
              animationTimingFunction: 'ease-in-out',
              animationPlayState: isFocused && !isMotionReduced ? 'running' : 'paused',
            },
          ]}
        >
          <RadialFade color={color} />
        </Animated.View>
      ))}
    </View>
  );
}

function RadialFade({ color }: { color: string }): ReactElement {
  const gradientId = useId();
  return (
    <Svg width={2 * RADIUS} height={2 * RADIUS}>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset="0" stopColor={color} stopOpacity={0.58} />
          <Stop offset="0.35" stopColor={color} stopOpacity={0.4} />
          <Stop offset="0.7" stopColor={color} stopOpacity={0.11} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={RADIUS} cy={RADIUS} r={RADIUS} fill={`url(#${gradientId})`} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    left: -sizes.screenMargin,
    right: -sizes.screenMargin,
    height: OVERSCROLL_HEIGHT + 400,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  layer: { position: 'absolute', marginLeft: -RADIUS, marginTop: -RADIUS },
});
