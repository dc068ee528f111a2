import { registerRootComponent } from 'expo';
import { lazy, Suspense, type ReactNode } from 'react';
import { Platform } from 'react-native';

// Loaded on demand, because the device modules throw when a browser evaluates them.
const PlatformEntry = lazy(() =>
  Platform.OS === 'web' ? import('./browser/BrowserEntry') : import('./phone/PhoneEntry'),
);

function DevEntry(): ReactNode {
  return (
    <Suspense>
      <PlatformEntry />
    </Suspense>
  );
}

registerRootComponent(DevEntry);
