import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

/** Controls the snapshot that the operating system shows in its list of recent apps. */
export interface AppSwitcher {
  hideSnapshot: () => Promise<void>;
  showSnapshot: () => Promise<void>;
}

const MAXIMUM_BLUR_INTENSITY = 1;

export const deviceAppSwitcher = Platform.select<AppSwitcher>({
  ios: {
    hideSnapshot: () => ScreenCapture.enableAppSwitcherProtectionAsync(MAXIMUM_BLUR_INTENSITY),
    showSnapshot: () => ScreenCapture.disableAppSwitcherProtectionAsync(),
  },
  // Android takes the snapshot before JavaScript can react, so only FLAG_SECURE hides it.
  default: {
    hideSnapshot: () => ScreenCapture.preventScreenCaptureAsync(),
    showSnapshot: () => ScreenCapture.allowScreenCaptureAsync(),
  },
});
