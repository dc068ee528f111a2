import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileText from 'lucide-react-native/icons/file-text';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, IconTile } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/tokens';

const POINTS = [
  {
    icon: ShieldCheck,
    title: 'It stays on this phone',
    text: 'No account and no server. You choose what to send to the AI, share or put in your calendar. Only a backup that you make is sure to reach a new phone.',
  },
  {
    icon: FileText,
    title: 'An organizing aid',
    text: 'It does not replace the official records your professional council requires.',
  },
  {
    icon: CircleAlert,
    title: 'Not telemedicine',
    text: 'It helps you write and organize. It gives no care and no clinical advice.',
  },
];

export function Disclaimer(): ReactNode {
  return (
    <Column gap="xl" style={styles.container}>
      <IconTile glyph={NotebookPen} size={68} />
      <Text role="heading" variant="display">
        A private notebook for your practice
      </Text>
      {POINTS.map(({ icon, title, text }) => (
        <Row key={title} gap="lg" style={styles.point}>
          <Icon glyph={icon} size={24} color="primary" />
          <Column isFlexible>
            <Text weight="semibold">{title}</Text>
            <Text color="textSecondary">{text}</Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.md, paddingTop: SPACING.xxl },
  point: { alignItems: 'flex-start' },
});
