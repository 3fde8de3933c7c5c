import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollView, type StyleProp, type ViewStyle } from 'react-native';

import { playHaptic, sizes } from '@/theme';

import { HorizontalScroll } from './HorizontalScroll';

export interface Choice<Value> {
  value: Value;
  label: string;
}

export interface ChoiceGroupProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Choice<Value>[];
  value: NoInfer<Value>;
  onChange: (value: NoInfer<Value>) => void;
}

export interface ChoiceItemProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

interface ChoiceTrackProps<Value> extends ChoiceGroupProps<Value> {
  role: 'radiogroup' | 'tablist';
  renderItem: (props: ChoiceItemProps) => ReactElement;
  style: StyleProp<ViewStyle>;
}

/** Keeps the previous item visible beside the selected one. */
const SELECTED_ITEM_INSET = 120;

/** A row of choices that scrolls to the screen's edges and keeps the selected one in view. */
export function ChoiceTrack<Value>({
  label,
  options,
  value,
  onChange,
  role,
  renderItem,
  style,
}: ChoiceTrackProps<Value>): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const itemOffsets = useRef(new Map<Value, number>());

  useEffect(
    () => scrollToItem(scrollRef.current, itemOffsets.current.get(value) ?? 0, true),
    [value],
  );

  function selectItem(itemValue: Value): void {
    if (itemValue === value) return;
    playHaptic('selection');
    onChange(itemValue);
  }

  return (
    <HorizontalScroll ref={scrollRef}>
      <View role={role} aria-label={label} style={[styles.track, style]}>
        {options.map((option) => (
          <View
            key={String(option.value)}
            onLayout={({ nativeEvent: { layout } }) => {
              itemOffsets.current.set(option.value, layout.x);
              if (option.value === value) scrollToItem(scrollRef.current, layout.x, false);
            }}
          >
            {renderItem({
              label: option.label,
              isSelected: option.value === value,
              onPress: () => selectItem(option.value),
            })}
          </View>
        ))}
      </View>
    </HorizontalScroll>
  );
}

function scrollToItem(scrollView: ScrollView | null, itemOffset: number, animated: boolean): void {
  scrollView?.scrollTo({ x: Math.max(0, itemOffset - SELECTED_ITEM_INSET), animated });
}

const styles = StyleSheet.create({
  track: { flexGrow: 1, flexDirection: 'row', paddingHorizontal: sizes.screenMargin },
});
