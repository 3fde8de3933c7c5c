import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/i18n';
import { colors, radii, spacing } from '@/theme';

import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { navigateBack } from '../screen/navigateBack';
import { Text } from '../Text';

interface SheetFrameProps {
  title: string;
  subtitle?: string;
  /** `fitted` wraps `children` in a scroll view. `full` is for a `search-*` route that brings its own list. */
  size?: 'fitted' | 'full';
  children: ReactNode;
}

const MAX_FITTED_HEIGHT_FRACTION = 0.74;

export function SheetFrame({
  title,
  subtitle,
  size = 'fitted',
  children,
}: SheetFrameProps): ReactElement {
  const { t } = useTranslation('ui');
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return (
    <View collapsable={false} style={[styles.sheet, size === 'full' && styles.fill]}>
      <View style={styles.grabber} />
      <Row style={styles.header}>
        <Column fill gap="xxs">
          <Text role="heading" variant="heading" numberOfLines={3}>
            {title}
          </Text>
          {subtitle ? <Text variant="description">{subtitle}</Text> : null}
        </Column>
        <IconButton
          icon="close"
          label={t('actions.close')}
          variant="plain"
          tone="secondary"
          onPress={navigateBack}
        />
      </Row>
      {size === 'full' ? (
        <View style={[styles.fill, styles.content]}>{children}</View>
      ) : (
        <ScrollView
          nestedScrollEnabled
          bounces={false}
          keyboardShouldPersistTaps="handled"
          style={{ maxHeight: height * MAX_FITTED_HEIGHT_FRACTION }}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          {children}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { backgroundColor: colors.surface },
  fill: { flex: 1 },
  grabber: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.inputBorder,
  },
  header: { paddingLeft: spacing.xl, paddingRight: spacing.sm, paddingVertical: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl },
});
