import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { releasePageCache } from '../../database/maintenance';
import { ErrorBoundary } from '../../ui/ErrorBoundary';
import { IconTile } from '../../ui/Icon';
import { InertLayer } from '../../ui/InertLayer';
import { OverlayProvider } from '../../ui/overlay/OverlayProvider';
import { ToastProvider } from '../../ui/overlay/ToastProvider';
import { createThemedStyles } from '../../ui/theme/ThemeContext';
import { useStorage } from '../storage/StorageContext';
import { LockContext } from './LockContext';
import { LockScreen } from './LockScreen';
import { useLockState } from './useLockState';

/** Mounts its children at the first unlock, and from then on hides them while locked, so that open work survives. */
export function LockGate({ autoLockSec, children }: PropsWithChildren<{ autoLockSec: number }>): ReactNode {
  const styles = useStyles();
  const [state, dispatch] = useLockState(autoLockSec);
  const { state: storageState, teardownEvents } = useStorage();
  const database = storageState.status === 'ready' ? storageState.database : null;
  const isLocked = state.phase !== 'unlocked';
  const isHidden = isLocked || state.appStatus !== 'active';

  const [hasEverUnlocked, setHasEverUnlocked] = useState(false);
  if (!isLocked && !hasEverUnlocked) setHasEverUnlocked(true);

  useEffect(() => {
    if (!isLocked) return;
    Keyboard.dismiss();
    // It fails only on a closed connection, which has no cache.
    if (database) void Promise.allSettled([releasePageCache(database)]);
  }, [isLocked, database]);

  const lock = useMemo(
    () => ({ isLocked, lockApp: () => dispatch({ type: 'lockRequested' }) }),
    [isLocked, dispatch],
  );

  return (
    <View style={styles.root}>
      <InertLayer isInert={isLocked} isInvisible={isLocked}>
        <LockContext value={lock}>
          <ErrorBoundary>
            <ToastProvider>
              <OverlayProvider isSuspended={isLocked} dismissEvents={teardownEvents}>
                {hasEverUnlocked && children}
              </OverlayProvider>
            </ToastProvider>
          </ErrorBoundary>
        </LockContext>
      </InertLayer>
      {isHidden && (
        <View testID="privacy-cover" style={[StyleSheet.absoluteFill, styles.root]}>
          {isLocked ? (
            <LockScreen state={state} onUnlock={() => dispatch({ type: 'unlockRequested' })} />
          ) : (
            <View style={styles.cover}>
              <IconTile glyph={NotebookPen} size={88} />
            </View>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.background },
  cover: { flex: 1, alignItems: 'center', justifyContent: 'center' },
}));
