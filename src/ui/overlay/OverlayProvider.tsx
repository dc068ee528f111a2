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
import type { Emitter } from '../../domain/Emitter';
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

/** A covered overlay stays mounted, so that a sheet keeps its fields while a date picker or dialog is above it. */
function OverlayLayer({ overlay, isCovered }: { overlay: Overlay; isCovered: boolean }): ReactNode {
  useBackButton(overlay.dismiss);
  return (
    <View onAccessibilityEscape={overlay.dismiss} style={StyleSheet.absoluteFill}>
      <InertLayer isInert={isCovered}>{overlay.content}</InertLayer>
    </View>
  );
}

interface OverlayProviderProps extends PropsWithChildren {
  /** Suspending dismisses what is open. An overlay presented while suspended waits until the suspension ends. */
  isSuspended: boolean;
  /** Each event dismisses what is open. Overlays would otherwise outlive the screens that presented them. */
  dismissEvents: Emitter;
}

/** Hosts dialogs and sheets inside the view tree, because native modals render above the lock screen. */
export function OverlayProvider({ isSuspended, dismissEvents, children }: OverlayProviderProps): ReactNode {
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
  useEffect(() => dismissEvents.subscribe(() => dismissAll()), [dismissEvents]);

  const visibleOverlays = isSuspended ? [] : overlays;
  return (
    <OverlayContext value={presentOverlay}>
      <InertLayer isInert={visibleOverlays.length > 0}>{children}</InertLayer>
      {visibleOverlays.map((overlay) => (
        <OverlayLayer key={overlay.id} overlay={overlay} isCovered={overlay !== visibleOverlays.at(-1)} />
      ))}
    </OverlayContext>
  );
}

export function useOverlay(): PresentOverlay {
  return useRequiredContext(OverlayContext);
}
