import type { ReactElement } from 'react';
import { Image } from 'react-native';

/** The app icon with rounded corners. Decorative: the app's name is written beside it. */
export function BrandMark({ size = 72 }: { size?: number }): ReactElement {
  return (
    <Image
      aria-hidden
      source={require('../../assets/splash-icon.png')}
      style={{ width: size, height: size }}
    />
  );
}
