import { useRef } from 'react';
import { Platform, type TextInput, type TextInputKeyPressEvent } from 'react-native';
import { Button, IconButton } from '@/components/Shared/Button';
import { Card, SectionHeading } from '@/components/Shared/Card';
import { TextField } from '@/components/Shared/Field';
import { Notice } from '@/components/Shared/Notice';
import { useAddPeople } from '@/lib/hooks/people/useAddPeople';
import type { Id } from '@/types/basics';
import { useStyles } from './style';

/** A browser's many-line field neither submits on Enter nor grows by itself. */
const browserProps = (text: string, submit: () => void) => ({
  numberOfLines: text.split('\n').length,
  onKeyPress(event: TextInputKeyPressEvent) {
    const { key, isComposing } = event.nativeEvent as unknown as KeyboardEvent;
    if (key !== 'Enter' || isComposing) return;
    event.preventDefault();
    submit();
  },
});

export function AddPeople({ tripId, isFirst, heading }: { tripId: Id; isFirst: boolean; heading: string }) {
  const styles = useStyles();
  const field = useRef<TextInput>(null);
  const { isOpen, text, error, added, reading, open, close, type, submit } = useAddPeople(tripId);
  const isBlank = text.trim() === '';

  function addPerson() {
    open();
    if (!isBlank) submit();
    field.current?.focus();
  }

  const button = { label: 'Add person', icon: 'person-add-outline', onPress: addPerson } as const;
  return (
    <>
      {!isFirst && (
        <SectionHeading title={heading}>
          <Button kind="quiet" {...button} />
        </SectionHeading>
      )}
      {isOpen && (
        <Card style={styles.stack}>
          <TextField
            ref={field}
            label="Name"
            value={text}
            error={error}
            hint={added ?? 'Enter adds the person. You can paste a list.'}
            onChangeText={type}
            onSubmitEditing={submit}
            // A single-line field would drop the line breaks of a pasted list.
            multiline
            submitBehavior="submit"
            {...(Platform.OS === 'web' && browserProps(text, submit))}
            enterKeyHint="next"
            autoFocus
            autoCapitalize="words"
            autoCorrect={false}
            style={styles.nameField}
            trailing={
              isBlank ? (
                <Button kind="quiet" label="Done" onPress={close} />
              ) : (
                <IconButton label="Add to the trip" icon="arrow-up" onPress={addPerson} />
              )
            }
          />
          {reading && (
            <Notice icon="people-outline" message={reading.message}>
              <Button kind="quiet" label={reading.label} onPress={reading.onPress} />
            </Notice>
          )}
        </Card>
      )}
      {isFirst && <Button {...button} style={styles.firstButton} />}
    </>
  );
}
