import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/Button';
import { TextField, type TextFieldProps } from '../../ui/TextField';
import { SPACING } from '../../ui/theme/tokens';

export function PassphraseField(props: TextFieldProps): ReactNode {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      secureTextEntry={!isRevealed}
      // While the text is revealed, the keyboard must neither alter it nor learn it.
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      smartInsertDelete={false}
      trailing={
        <View style={styles.toggle}>
          <IconButton
            label={`${isRevealed ? 'Hide' : 'Show'} ${props.label.toLowerCase()}`}
            icon={isRevealed ? EyeOff : Eye}
            color="textSecondary"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  toggle: { marginRight: -SPACING.sm },
});
