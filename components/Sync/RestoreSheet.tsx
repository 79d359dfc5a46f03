import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/Shared/AppText';
import { Button, ButtonRow } from '@/components/Shared/Button';
import { ListRow } from '@/components/Shared/ListRow';
import { Sheet } from '@/components/Shared/Sheet';
import { RADIUS } from '@/lib/constants/theme';
import { describeReview } from '@/lib/domain/sync/describe';
import type { AnySheetControl } from '@/lib/hooks/shared/useSheet';
import { themedStyles } from '@/lib/hooks/shared/useTheme';
import type { RestoreStage } from '@/lib/hooks/sync/useRestore';
import type { RestoreProgress } from '@/types/sync';
import { ChoiceGroups } from './ChoiceGroups';

const TITLES = {
  checking: 'Checking the file',
  choosing: 'Review the file',
  identifying: 'Which one are you?',
  restoring: 'Restoring',
  merging: 'Merging',
};

function Progress({ step, done }: RestoreProgress) {
  const styles = useStyles();
  const percent = Math.round(done * 100);
  return (
    <>
      <View
        accessible
        role="progressbar"
        aria-label={TITLES[step]}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
      <AppText tone="secondary">{percent}% done. Nothing changes until all of it is in.</AppText>
    </>
  );
}

function WhoAreYou({ tripName, people, answer }: Extract<RestoreStage, { step: 'identifying' }>) {
  return (
    <>
      <AppText tone="secondary">
        These are the people of “{tripName}”. When you say “me” or “my own money”, it will mean the one you pick.
      </AppText>
      <View>
        {people.map(({ id, name }) => (
          <ListRow key={id} title={name} icon="person-outline" onPress={() => answer(id)} />
        ))}
      </View>
    </>
  );
}

interface Props {
  control: AnySheetControl;
  stage: RestoreStage;
  onCancel: () => void;
}

/** Mounted for one restore, so that no pick outlasts it. */
export function RestoreSheet({ control, stage, onCancel }: Props) {
  const [ticked, setTicked] = useState<Set<string>>();
  const review = stage.step === 'choosing' ? stage : null;
  const picked = ticked ?? new Set(review?.choices.filter(({ isSuggested }) => isSuggested).map(({ key }) => key));
  const deletions = review?.choices.filter(({ action, key }) => action === 'delete' && picked.has(key)).length ?? 0;
  const verb = review?.isSharedTrip ? 'Merge' : 'Restore';
  const footer = (
    <ButtonRow>
      <Button kind="plain" label="Cancel" onPress={onCancel} />
      {stage.step === 'identifying' && <Button kind="plain" label="None of them" onPress={() => stage.answer(null)} />}
      {review && (
        <Button
          kind={deletions > 0 ? 'danger' : 'primary'}
          label={deletions > 0 ? `${verb} and delete ${deletions.toLocaleString()}` : verb}
          onPress={() => review.answer(picked)}
        />
      )}
    </ButtonRow>
  );
  return (
    <Sheet control={control} title={TITLES[stage.step]} onDismiss={onCancel} footer={footer}>
      {review && (
        <>
          <AppText tone="secondary">{describeReview(review)}</AppText>
          <ChoiceGroups choices={review.choices} picked={picked} onChange={setTicked} />
        </>
      )}
      {stage.step === 'identifying' && <WhoAreYou {...stage} />}
      {'done' in stage && <Progress {...stage} />}
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: 8, borderRadius: RADIUS.pill, overflow: 'hidden', backgroundColor: colors.hairline },
  bar: { height: '100%', borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
