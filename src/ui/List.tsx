import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from './theme/tokens';

export type ListHandle<Item> = FlashListRef<Item>;

/** A virtualized list with the screen's gutters. */
export function List<Item>(props: FlashListProps<Item> & { ref?: Ref<ListHandle<Item>> }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // The default keeps the old first row in place, which hides a row that is added above it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg + bottom }}
      {...props}
    />
  );
}
