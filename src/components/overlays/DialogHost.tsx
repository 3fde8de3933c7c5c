import type { ReactElement } from 'react';
import { Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';

import { colors, durationsMs, radii, spacing } from '@/theme';

import { Button } from '../Button';
import { Column } from '../Layout';
import { Text } from '../Text';
import { closeDialog, useDialogStore, type DialogRequest } from './dialog';

/** Renders the dialogs of `showDialog`. Mounted once, in the root layout. */
export function DialogHost(): ReactElement | null {
  const request = useDialogStore(({ queue }) => queue[0]);
  if (!request) return null;

  // On iOS a Modal cannot be presented while a form sheet is open or closing.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay>
      <Animated.View entering={FadeIn.duration(durationsMs.fade)} style={StyleSheet.absoluteFill}>
        <Dialog request={request} />
      </Animated.View>
    </FullWindowOverlay>
  ) : (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={request.title}
      onRequestClose={() => closeDialog(request, null)}
    >
      <Dialog request={request} />
    </Modal>
  );
}

function Dialog({ request }: { request: DialogRequest }): ReactElement {
  const dismissDialog = (): void => closeDialog(request, null);
  return (
    <View style={styles.scrim} onAccessibilityEscape={dismissDialog}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={dismissDialog}
        style={StyleSheet.absoluteFill}
      />
      <ScrollView
        testID="dialog"
        bounces={false}
        style={styles.dialog}
        contentContainerStyle={styles.content}
      >
        <Column gap="sm">
          <Text role="heading" variant="heading" align="center">
            {request.title}
          </Text>
          {request.message ? (
            <Text variant="description" align="center">
              {request.message}
            </Text>
          ) : null}
        </Column>
        <Column gap="sm">
          {request.actions.map(({ label, variant }, index) => (
            <Button
              key={label}
              label={label}
              variant={variant}
              onPress={() => closeDialog(request, index)}
            />
          ))}
        </Column>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 340,
    maxHeight: '80%',
    borderRadius: radii.xl,
    backgroundColor: colors.surface,
  },
  content: {
    gap: spacing.xl,
    padding: spacing.xl,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.lg,
  },
});
