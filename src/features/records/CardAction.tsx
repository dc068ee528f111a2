import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/Button';
import type { IconGlyph } from '../../ui/Icon';
import { SPACING } from '../../ui/theme/tokens';

/** A button in a card's title row. Its touch target extends into the card's padding. */
export function CardAction(props: { label: string; icon: IconGlyph; onPress: () => void }): ReactNode {
  return (
    <View style={styles.container}>
      <IconButton color="textSecondary" {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginVertical: -SPACING.md, marginRight: -SPACING.md },
});
