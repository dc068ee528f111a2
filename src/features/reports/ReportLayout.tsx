import Maximize from 'lucide-react-native/icons/maximize-2';
import Minimize from 'lucide-react-native/icons/minimize-2';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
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
}

/** A screen with the pages of a report as its children. The pages can take the panel's space too. */
export function ReportLayout({ title, onBack, panel, footer, children }: ReportLayoutProps): ReactNode {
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
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {!isEnlarged && (
          <Column gap="sm" style={styles.panel}>
            {panel}
          </Column>
        )}
        <Column isFlexible style={styles.pages}>
          {children}
        </Column>
      </ScrollView>
      {footer}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  panel: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  // The screen scrolls only when less than this is left, on a small phone or with large text.
  pages: { minHeight: 300 },
});
