import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';

interface ChartScrubberProps {
  /** The accessible name. */
  label: string;
  /** What a screen reader says for the item at `index`. */
  valueText: string;
  index: number;
  itemCount: number;
  getIndexAt: (x: number) => number;
  onSelect: (index: number) => void;
  /** Called when the finger lifts. Without it, the selection stays and a tap also selects. */
  onRelease?: () => void;
  onWidthChange: (width: number) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const ACTIVATION_DISTANCE = 12;
const SCROLL_DISTANCE = 16;
const LONG_PRESS_MS = 120;
const MAX_SCREEN_READER_STEP_COUNT = 15;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Selects a chart's item under the finger. To a screen reader it is an adjustable control. */
export function ChartScrubber({
  label,
  valueText,
  index,
  itemCount,
  getIndexAt,
  onSelect,
  onRelease,
  onWidthChange,
  style,
  children,
}: ChartScrubberProps): ReactElement {
  const selectAt = ({ x }: { x: number }): void => onSelect(getIndexAt(x));
  const createPan = (): PanGesture =>
    Gesture.Pan()
      .runOnJS(true)
      .onStart(selectAt)
      .onUpdate(selectAt)
      .onEnd(() => onRelease?.());
  const gesture = Gesture.Race(
    createPan()
      .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE]),
    createPan().activateAfterLongPress(LONG_PRESS_MS),
    Gesture.Tap().runOnJS(true).enabled(!onRelease).onStart(selectAt),
  );

  function moveSelection(direction: 1 | -1): void {
    const step = direction * Math.ceil(itemCount / MAX_SCREEN_READER_STEP_COUNT);
    onSelect(Math.min(itemCount - 1, Math.max(0, index + step)));
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        collapsable={false}
        // `role="slider"` gives no adjustable trait on iOS.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={itemCount - 1}
        aria-valuenow={index}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={(event) =>
          moveSelection(event.nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        onLayout={(event) => onWidthChange(event.nativeEvent.layout.width)}
        style={style}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
