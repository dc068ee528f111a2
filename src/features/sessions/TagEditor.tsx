import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { listRecentTags } from '../../database/sessions';
import { normalizeSearchText } from '../../domain/searchText';
import { cleanTags } from '../../domain/session';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Column, Row } from '../../ui/Layout';
import { TextField } from '../../ui/TextField';
import { useDatabaseQuery } from '../storage/useDatabaseQuery';
import type { SessionForm } from './sessionForm';

const MAX_SUGGESTION_COUNT = 8;

function selectSuggestions(recentTags: string[], addedTags: string[], typedTag: string): string[] {
  const addedKeys = addedTags.map(normalizeSearchText);
  const typedKey = normalizeSearchText(typedTag);
  return recentTags
    .filter((tag) => {
      const key = normalizeSearchText(tag);
      return key.includes(typedKey) && !addedKeys.includes(key);
    })
    .slice(0, MAX_SUGGESTION_COUNT);
}

export function TagEditor({ form }: { form: SessionForm }): ReactNode {
  const { field } = useController({ control: form.control, name: 'tags' });
  // Null while the input is closed.
  const [typedTag, setTypedTag] = useState<string | null>(null);
  const recentTagsQuery = useDatabaseQuery(['recentTags'], listRecentTags, { enabled: typedTag !== null });
  // The tag being typed is the last element of the form's value, so that Save and the draft include it.
  const addedTags = typedTag ? field.value.slice(0, -1) : field.value;

  function updateTags(newAddedTags: string[], newTypedTag: string | null): void {
    setTypedTag(newTypedTag);
    field.onChange(newTypedTag ? [...cleanTags(newAddedTags), newTypedTag] : cleanTags(newAddedTags));
  }

  return (
    <Column gap="xs">
      <Row isWrapping style={styles.chips}>
        {addedTags.map((tag) => (
          <Chip
            key={tag}
            label={tag}
            accessibilityLabel={`Remove tag ${tag}`}
            trailingIcon={X}
            onPress={() =>
              updateTags(
                addedTags.filter((other) => other !== tag),
                typedTag,
              )
            }
          />
        ))}
        {typedTag === null && (
          <Button label="Add tag" icon={Plus} variant="plain" isCompact onPress={() => setTypedTag('')} />
        )}
      </Row>
      {/* Suggestions that arrived after the focus would push the input under the keyboard. */}
      {typedTag !== null && !recentTagsQuery.isPending && (
        <>
          {/* Above the input, where the keyboard cannot cover them. */}
          <Row isWrapping style={styles.chips}>
            {selectSuggestions(recentTagsQuery.data ?? [], addedTags, typedTag).map((tag) => (
              <Chip
                key={tag}
                label={tag}
                accessibilityLabel={`Add tag ${tag}`}
                tone="primary"
                trailingIcon={Plus}
                onPress={() => updateTags([...addedTags, tag], '')}
              />
            ))}
          </Row>
          <TextField
            label="New tag"
            value={typedTag}
            autoFocus
            autoCapitalize="none"
            returnKeyType="done"
            onChangeText={(text) => updateTags(addedTags, text)}
            onSubmitEditing={() => updateTags(field.value, null)}
          />
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0 },
});
