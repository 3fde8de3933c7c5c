import { LinearGradient } from 'expo-linear-gradient';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n';
import {
  colors,
  playHaptic,
  radii,
  shadows,
  sizes,
  spacing,
  tabBarGradient,
  tones,
  useIsCompact,
} from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const iconsByRouteName: Record<string, { active: IconName; inactive: IconName }> = {
  index: { active: 'briefcase-variant', inactive: 'briefcase-variant-outline' },
  tax: { active: 'file-percent', inactive: 'file-percent-outline' },
  dividends: { active: 'hand-coin', inactive: 'hand-coin-outline' },
  alerts: { active: 'bell', inactive: 'bell-outline' },
  settings: { active: 'cog', inactive: 'cog-outline' },
};

const MAX_BADGE_COUNT = 9;
const GRADIENT_HEIGHT = sizes.tabBarOffset + sizes.tabBarHeight + spacing.xxl;

/** Reads each route's `title` option, and `tabBarBadge` as its unread count. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <>
      <LinearGradient
        {...tabBarGradient}
        style={[styles.gradient, { height: insets.bottom + GRADIENT_HEIGHT }]}
      />
      <View
        role="tablist"
        style={[
          styles.bar,
          isCompact && styles.compactBar,
          { bottom: insets.bottom + sizes.tabBarOffset },
        ]}
      >
        {state.routes.map((route, index) => {
          const options = descriptors[route.key]?.options;
          const isSelected = index === state.index;
          return (
            <Tab
              key={route.key}
              label={options?.title ?? route.name}
              icon={iconsByRouteName[route.name]?.[isSelected ? 'active' : 'inactive']}
              unreadCount={Number(options?.tabBarBadge ?? 0)}
              isSelected={isSelected}
              onPress={() => {
                const event = navigation.emit({
                  type: 'tabPress',
                  target: route.key,
                  canPreventDefault: true,
                });
                if (isSelected || event.defaultPrevented) return;
                playHaptic('selection');
                navigation.navigate(route.name, route.params);
              }}
            />
          );
        })}
      </View>
    </>
  );
}

interface TabProps {
  label: string;
  icon: IconName | undefined;
  unreadCount: number;
  isSelected: boolean;
  onPress: () => void;
}

function Tab({ label, icon, unreadCount, isSelected, onPress }: TabProps): ReactElement {
  const { t } = useTranslation('ui');
  const isCompact = useIsCompact();
  const tone = isSelected ? 'accent' : 'secondary';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={unreadCount > 0 ? t('tabBar.unreadLabel', { label, unreadCount }) : label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={[styles.tab, isCompact && styles.compactTab]}
    >
      <View style={[styles.iconSlot, isSelected && styles.selectedIconSlot]}>
        {icon && <Icon name={icon} size={23} tone={tone} />}
        {unreadCount > 0 && (
          <View style={styles.badge}>
            <Text variant="micro" tone="inverse" allowFontScaling={false}>
              {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="micro"
        tone={isSelected ? 'primary' : tone}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  gradient: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    left: sizes.screenMargin,
    right: sizes.screenMargin,
    height: sizes.tabBarHeight,
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  compactBar: { left: spacing.sm, right: spacing.sm },
  // A tab is as wide as its label, so that a long translation takes room from the short ones.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 62,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
  compactTab: { minWidth: 48 },
  iconSlot: {
    width: 46,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  selectedIconSlot: { backgroundColor: tones.accent.tint },
  badge: {
    position: 'absolute',
    top: -1,
    left: 26,
    minWidth: 16,
    height: 16,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: radii.full,
    backgroundColor: tones.negative.text,
  },
});
