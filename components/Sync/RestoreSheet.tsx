import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/Shared/AppText';
import { Button, ButtonRow } from '@/components/Shared/Button';
import { Sheet } from '@/components/Shared/Sheet';
import { RADIUS } from '@/lib/constants/theme';
import { describeCounts } from '@/lib/domain/sync/describe';
import type { RestoreStage } from '@/lib/hooks/sync/useRestore';
import type { AnySheetControl } from '@/lib/hooks/useSheet';
import { themedStyles } from '@/lib/hooks/useTheme';
import type { RestoreProgress } from '@/types/sync';
import { ChoiceGroups } from './ChoiceGroups';

const TITLES = { checking: 'Checking the backup', choosing: 'Review the backup', restoring: 'Restoring' };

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

interface Props {
  control: AnySheetControl;
  stage: RestoreStage;
  onCancel: () => void;
}

/** Mounted for one restore, so that no pick outlasts it. */
export function RestoreSheet({ control, stage, onCancel }: Props) {
  const [picked, setPicked] = useState(new Set<string>());
  const review = stage.step === 'choosing' ? stage : null;
  const deletions = review?.choices.filter(({ action, key }) => action === 'delete' && picked.has(key)).length ?? 0;
  const additions = review && describeCounts(review.additions);
  const footer = (
    <ButtonRow>
      <Button kind="plain" label="Cancel" onPress={onCancel} />
      {review && (
        <Button
          kind={deletions > 0 ? 'danger' : 'primary'}
          label={deletions > 0 ? `Restore and delete ${deletions.toLocaleString()}` : 'Restore'}
          onPress={() => review.answer(picked)}
        />
      )}
    </ButtonRow>
  );
  return (
    <Sheet control={control} title={TITLES[stage.step]} onDismiss={onCancel} footer={footer}>
      {stage.step === 'choosing' ? (
        <>
          <AppText tone="secondary">
            {additions ? `It adds ${additions}. ` : ''}Pick what {additions ? 'else ' : ''}to take from it. The rest
            stays as it is on this device.
          </AppText>
          <ChoiceGroups choices={stage.choices} picked={picked} onChange={setPicked} />
        </>
      ) : (
        <Progress {...stage} />
      )}
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: 8, borderRadius: RADIUS.pill, overflow: 'hidden', backgroundColor: colors.hairline },
  bar: { height: '100%', borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
