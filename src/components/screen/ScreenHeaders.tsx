import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/i18n';
import { sizes, spacing, useIsCompact } from '@/theme';

import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { navigateBack } from './navigateBack';

export interface HeaderProps {
  title?: string;
  subtitle?: string;
  /** One or two `IconButton`s. */
  actions?: ReactNode;
}

export function LargeHeader({ title, subtitle, actions }: HeaderProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <Row gap="sm" style={styles.largeHeader}>
      <Column fill gap="none">
        <Text
          role="heading"
          variant={isCompact ? 'title' : 'largeTitle'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {title}
        </Text>
        {subtitle ? <Text variant="description">{subtitle}</Text> : null}
      </Column>
      {actions}
    </Row>
  );
}

interface NavigationHeaderProps extends HeaderProps {
  backAction: 'back' | 'close';
  onBack?: () => void;
}

export function NavigationHeader({
  title,
  subtitle,
  actions,
  backAction,
  onBack = navigateBack,
}: NavigationHeaderProps): ReactElement {
  const { t } = useTranslation('ui');
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompact();
  return (
    <Row gap="sm" style={[styles.navigationHeader, { paddingTop: insets.top + spacing.sm }]}>
      <IconButton
        icon={backAction === 'back' ? 'chevron-left' : 'close'}
        label={t(`actions.${backAction}`)}
        tone="primary"
        onPress={onBack}
      />
      <Column fill gap="none" style={styles.navigationTitle}>
        {title ? (
          <Text
            role="heading"
            variant={isCompact || subtitle ? 'subheading' : 'heading'}
            numberOfLines={2}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  largeHeader: { minHeight: sizes.touchTarget, paddingLeft: spacing.xs },
  navigationHeader: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.sm },
  navigationTitle: { marginLeft: spacing.xs },
});
