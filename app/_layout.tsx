import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { queryClient } from '@/api/queryClient';
import { useLinkCapture } from '@/components/alerts/pendingLink';
import { LockGate } from '@/components/lock/LockGate';
import { DialogHost } from '@/components/overlays/DialogHost';
import { ToastHost } from '@/components/overlays/ToastHost';
import { RequestProgress } from '@/components/root/RequestProgress';
import { RootStack } from '@/components/root/RootStack';
import { useServices } from '@/services';
import { startApp } from '@/startApp';
import { useSession } from '@/state/session';
import { fontAssets } from '@/theme';

export { CrashScreen as ErrorBoundary } from '@/components/root/CrashScreen';

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactElement | null {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isSessionRestored = useSession(({ status }) => status !== 'restoring');
  const isReady = isSessionRestored && (areFontsLoaded || fontError !== null);

  useLinkCapture();
  useEffect(() => startApp(services), [services]);
  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <StatusBar style="dark" />
        <LockGate
          overlays={
            <>
              <RequestProgress />
              <DialogHost />
              <ToastHost />
            </>
          }
        >
          <RootStack />
        </LockGate>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
