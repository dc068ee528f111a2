import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { Icon, type IconGlyph } from '../../ui/Icon';
import { Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme/ThemeContext';
import { RADIUS, SPACING } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/Touchable';
import { useStartPdfImport } from '../documents/useStartPdfImport';
import { useBeginSession } from '../sessions/useBeginSession';

interface ActionTileProps {
  label: string;
  icon: IconGlyph;
  isPrimary?: boolean;
  onPress: () => void;
}

function ActionTile({ label, icon, isPrimary, onPress }: ActionTileProps): ReactNode {
  const styles = useStyles();
  const color = isPrimary ? 'onPrimary' : 'primary';
  return (
    <Touchable onPress={onPress} style={[styles.tile, isPrimary && styles.primaryTile]}>
      <Icon glyph={icon} color={color} />
      <Text variant="caption" weight="semibold" color={color} isCentered maxScale={1.6}>
        {label}
      </Text>
    </Touchable>
  );
}

export function PatientActions({ patientId }: { patientId: string }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const beginSession = useBeginSession();
  const startPdfImport = useStartPdfImport();
  return (
    <Row style={styles.row}>
      <ActionTile label="New session" icon={Plus} isPrimary onPress={() => beginSession(patientId)} />
      <ActionTile label="Import PDF" icon={FileUp} onPress={() => startPdfImport(patientId)} />
      <ActionTile
        label="Export report"
        icon={Share}
        onPress={() => navigation.navigate('ReportExport', { patientId })}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { alignItems: 'stretch' },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.button,
    backgroundColor: colors.surface,
  },
  primaryTile: { backgroundColor: colors.primary },
}));
