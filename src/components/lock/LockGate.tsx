import { Fragment, type ReactElement, type ReactNode, useEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { BrandMark } from '@/components';
import { useServices } from '@/services';
import { useLock } from '@/state/lock';
import { useSettings } from '@/state/settings';
import { colors } from '@/theme';

import { LockScreen } from './LockScreen';

// iOS presents a form sheet above the root view. Android draws it inside the root view.
const TopLayer = Platform.OS === 'ios' ? FullWindowOverlay : Fragment;

interface LockGateProps {
  /** Stays mounted behind the lock, so that a half-filled form keeps its input. */
  children: ReactNode;
  /** Components that draw in a window of their own, and so are unmounted while the app is covered. */
  overlays: ReactNode;
}

export function LockGate({ children, overlays }: LockGateProps): ReactElement {
  const { appSwitcher } = useServices();
  const isBiometricLockOn = useSettings((settings) => settings.isBiometricLockOn);
  const { isLocked, isObscured } = useLock();
  const isCovered = isLocked || isObscured;

  useEffect(() => {
    if (!isBiometricLockOn) return undefined;
    void appSwitcher.hideSnapshot();
    return () => void appSwitcher.showSnapshot();
  }, [appSwitcher, isBiometricLockOn]);

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isCovered}
        style={[styles.content, isCovered && styles.hiddenContent]}
      >
        {children}
      </View>
      {isCovered ? (
        <TopLayer>
          <View style={styles.cover}>
            {isLocked ? (
              <LockScreen />
            ) : (
              <View style={styles.brandMark}>
                <BrandMark />
              </View>
            )}
          </View>
        </TopLayer>
      ) : (
        overlays
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hiddenContent: { opacity: 0, pointerEvents: 'none' },
  cover: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
  brandMark: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
