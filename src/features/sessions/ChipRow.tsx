import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FieldError } from '../../ui/Field';
import { Icon, type IconGlyph } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/tokens';

interface ChipRowProps extends PropsWithChildren {
  icon: IconGlyph;
  error?: string;
  hint?: string;
}

/** A card row of chips that wrap, with its error or hint below them. */
export function ChipRow({ icon, error, hint, children }: ChipRowProps): ReactNode {
  return (
    <Column style={styles.container}>
      <Row gap="md">
        <Icon glyph={icon} />
        <Row isWrapping isFlexible style={styles.chips}>
          {children}
        </Row>
      </Row>
      {(error ?? hint) !== undefined && (
        <Column style={styles.message}>
          {error === undefined ? (
            <Text variant="secondary" color="textSecondary">
              {hint}
            </Text>
          ) : (
            <FieldError message={error} />
          )}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingLeft: SPACING.lg, paddingRight: SPACING.sm, paddingVertical: SPACING.xs },
  chips: { columnGap: 6, rowGap: 0 },
  message: { paddingLeft: SPACING.xxl, paddingBottom: SPACING.sm },
});
