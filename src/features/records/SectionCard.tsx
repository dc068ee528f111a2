import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme/ThemeContext';
import { RADIUS } from '../../ui/theme/tokens';

interface SectionCardProps extends PropsWithChildren {
  label: string;
  /** A `CardAction`. */
  action?: ReactNode;
}

export function SectionCard({ label, action, children }: SectionCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Card>
      <Row>
        <View aria-hidden style={styles.initial}>
          <Text variant="caption" weight="semibold" color="primary" maxScale={1.3}>
            {label.charAt(0)}
          </Text>
        </View>
        <Text role="heading" variant="secondary" weight="semibold" style={styles.label}>
          {label}
        </Text>
        {action}
      </Row>
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  initial: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.badge,
    backgroundColor: colors.primarySubtle,
  },
  label: { flex: 1 },
}));
