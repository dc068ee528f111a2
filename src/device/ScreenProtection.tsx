import { enableAppSwitcherProtectionAsync, usePreventScreenCapture } from 'expo-screen-capture';
import { useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

// FLAG_SECURE blanks the thumbnail. On iOS the same call can leave the app black until it restarts.
function AndroidScreenProtection(): ReactNode {
  usePreventScreenCapture();
  return null;
}

// The blur rejects on Android.
function IosScreenProtection(): ReactNode {
  useEffect(() => {
    void enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
  }, []);
  return null;
}

export function ScreenProtection(): ReactNode {
  return Platform.OS === 'android' ? <AndroidScreenProtection /> : <IosScreenProtection />;
}
