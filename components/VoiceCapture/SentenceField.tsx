import { useEffect, useRef, useState } from 'react';
import { View, type TextInput } from 'react-native';
import { AppText } from '@/components/Shared/AppText';
import { BareInput } from '@/components/Shared/BareInput';
import { IconButton } from '@/components/Shared/Button';
import type { Typing } from '@/lib/hooks/voice/useVoiceCapture';
import { useStyles } from './style';

export function SentenceField({ typing, onHelp }: { typing: Typing; onHelp: () => void }) {
  const styles = useStyles();
  const input = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const { sentence, problem, isAskedFor } = typing;

  useEffect(() => {
    if (isAskedFor) input.current?.focus();
  }, [isAskedFor]);

  return (
    <View style={[styles.float, styles.typed, isFocused && styles.typedFocused]}>
      <View style={styles.row}>
        <BareInput
          ref={input}
          aria-label="Type a sentence"
          aria-invalid={problem !== null}
          placeholder="Type it: tea 3 euros cash"
          enterKeyHint="send"
          // Ready for the next sentence. A browser knows only the older of these two.
          submitBehavior="submit"
          blurOnSubmit={false}
          autoComplete="off"
          value={sentence}
          onChangeText={typing.change}
          onSubmitEditing={typing.submit}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.typedInput}
        />
        {!sentence && <IconButton kind="quiet" label="Example sentences" icon="help-circle-outline" onPress={onHelp} />}
        <IconButton kind={sentence ? 'primary' : 'quiet'} label="Log it" icon="arrow-up" onPress={typing.submit} />
      </View>
      {problem && (
        <AppText variant="caption" tone="bad" role="alert" aria-live="polite" style={styles.typedProblem}>
          {problem}
        </AppText>
      )}
    </View>
  );
}
