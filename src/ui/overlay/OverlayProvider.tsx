import {
  createContext,
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useBackButton } from '../../services/useBackButton';
import { useRequiredContext } from '../../services/useRequiredContext';
import { InertLayer } from '../InertLayer';

/** Shows what `renderOverlay` returns until it calls `close`. Resolves null when the overlay is dismissed. */
export type PresentOverlay = <Result>(
  renderOverlay: (close: (result: Result | null) => void) => ReactNode,
) => Promise<Result | null>;

interface Overlay {
  id: number;
  content: ReactNode;
  dismiss: () => void;
}

const OverlayContext = createContext<PresentOverlay | null>(null);
OverlayContext.displayName = 'OverlayContext';

function OverlayLayer({ overlay }: { overlay: Overlay }): ReactNode {
  useBackButton(overlay.dismiss);
  return (
    <View onAccessibilityEscape={overlay.dismiss} style={StyleSheet.absoluteFill}>
      {overlay.content}
    </View>
  );
}

/**
 * Hosts dialogs and sheets inside the view tree, because native modals render above the lock screen.
 * Suspending dismisses what is open. An overlay presented while suspended waits until the suspension ends.
 */
export function OverlayProvider({
  isSuspended,
  children,
}: PropsWithChildren<{ isSuspended: boolean }>): ReactNode {
  const [overlays, setOverlays] = useState<Overlay[]>([]);
  const nextIdRef = useRef(0);

  const presentOverlay = useCallback<PresentOverlay>((renderOverlay) => {
    Keyboard.dismiss();
    const id = nextIdRef.current++;
    return new Promise((resolve) => {
      const closeOverlay: Parameters<typeof renderOverlay>[0] = (result) => {
        setOverlays((current) => current.filter((overlay) => overlay.id !== id));
        resolve(result);
      };
      const overlay = { id, content: renderOverlay(closeOverlay), dismiss: () => closeOverlay(null) };
      setOverlays((current) => [...current, overlay]);
    });
  }, []);

  const dismissAll = useEffectEvent(() => overlays.forEach((overlay) => overlay.dismiss()));
  useEffect(() => {
    if (isSuspended) dismissAll();
  }, [isSuspended]);

  const visibleOverlay = isSuspended ? undefined : overlays.at(-1);
  return (
    <OverlayContext value={presentOverlay}>
      <InertLayer isInert={visibleOverlay !== undefined}>{children}</InertLayer>
      {visibleOverlay && <OverlayLayer key={visibleOverlay.id} overlay={visibleOverlay} />}
    </OverlayContext>
  );
}

export function useOverlay(): PresentOverlay {
  return useRequiredContext(OverlayContext);
}
