import type { PropsWithChildren, ReactNode } from 'react';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { usePhoneModel } from './PhoneModel';

/** Gives the app the insets of the simulated phone, where a browser would report none. */
export function PreviewSafeArea({ children }: PropsWithChildren): ReactNode {
  const { width, height, insets } = usePhoneModel();
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
