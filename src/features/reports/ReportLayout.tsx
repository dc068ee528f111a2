import Maximize from 'lucide-react-native/icons/maximize-2';
import Minimize from 'lucide-react-native/icons/minimize-2';
import { useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../ui/Button';
import { Header } from '../../ui/Header';
import { Column } from '../../ui/Layout';
import { Screen } from '../../ui/Screen';
import { SPACING } from '../../ui/theme/tokens';

interface ReportLayoutProps extends PropsWithChildren {
  title: string;
  onBack: () => void;
  /** Sits above the pages. */
  panel: ReactNode;
  footer: ReactNode;
  /** The children say why there are no pages. They replace the footer, and a small screen scrolls to them. */
  isEmpty?: boolean;
}

/** A screen with the pages of a report as its children. The pages can take the panel's space too. */
export function ReportLayout(props: ReportLayoutProps): ReactNode {
  const { title, onBack, panel, footer, isEmpty, children } = props;
  const { bottom } = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  const [isEnlarged, setIsEnlarged] = useState(false);
  const sizeButton = (
    <IconButton
      label={isEnlarged ? 'Reduce preview' : 'Enlarge preview'}
      icon={isEnlarged ? Minimize : Maximize}
      onPress={() => setIsEnlarged(!isEnlarged)}
    />
  );
  return (
    <Screen>
      <Header title={title} onBack={onBack} action={sizeButton} />
      <ScrollView
        ref={scrollViewRef}
        onContentSizeChange={() => isEmpty && scrollViewRef.current?.scrollToEnd()}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        {!isEnlarged && (
          <Column gap="sm" style={styles.panel}>
            {panel}
          </Column>
        )}
        <Column style={isEmpty ? [styles.emptyState, { paddingBottom: bottom }] : styles.pages}>
          {children}
        </Column>
      </ScrollView>
      {!isEmpty && footer}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  panel: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  // The screen scrolls only when less than this is left, on a small phone or with large text.
  pages: { flex: 1, minHeight: 300 },
  emptyState: { paddingHorizontal: SPACING.lg },
});
