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
  /** Sits above the pages. It scrolls by itself, because the viewer takes the gestures over its own area. */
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
      <Column isFlexible>
        {!isEnlarged && (
          <ScrollView
            alwaysBounceVertical={false}
            style={styles.panel}
            contentContainerStyle={styles.panelContent}
          >
            {panel}
          </ScrollView>
        )}
        <Column isFlexible>{children}</Column>
      </Column>
      {footer}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, maxHeight: '62%' },
  panelContent: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
});
