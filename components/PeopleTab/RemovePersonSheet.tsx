import { View } from 'react-native';
import { AppText } from '@/components/Shared/AppText';
import { Button } from '@/components/Shared/Button';
import { ConfirmSheet } from '@/components/Shared/ConfirmSheet';
import { ListRow } from '@/components/Shared/ListRow';
import { Loading } from '@/components/Shared/Loading';
import { Notice } from '@/components/Shared/Notice';
import { formatDay } from '@/lib/domain/days';
import { describeBalanceChanges, describeRemoval } from '@/lib/domain/settlement/removal';
import { useRemovalEffect } from '@/lib/hooks/people/queries';
import type { PersonForm } from '@/lib/hooks/people/usePersonForm';
import type { CurrencyCode } from '@/types/basics';
import type { Person } from '@/types/people';
import type { RemovalEffect } from '@/types/settlement';

function Effects({ effect, name, home }: { effect: RemovalEffect; name: string; home: CurrencyCode }) {
  const changes = describeBalanceChanges(effect, home);
  return (
    <>
      {describeRemoval(effect, name, home).map((sentence) => (
        <AppText key={sentence}>{sentence}</AppText>
      ))}
      {changes.length > 0 && (
        <View>
          <AppText variant="label">Balances that change</AppText>
          {changes.map(({ names, change }) => (
            <ListRow key={change} title={names} detail={change} />
          ))}
        </View>
      )}
    </>
  );
}

interface Props {
  person: Person;
  home: CurrencyCode;
  form: PersonForm;
  onRemoved: () => void;
}

/** Mount it only while it shows: it reads the whole trip. */
export function RemovePersonSheet({ person, home, form: { removal, remove, lastDay, markAsLeft }, onRemoved }: Props) {
  const effect = useRemovalEffect(person);
  return (
    <ConfirmSheet
      control={removal}
      title={`Remove ${person.name}?`}
      confirmLabel="Remove"
      isWaiting={!effect}
      onConfirm={remove}
      onDone={onRemoved}
    >
      {effect ? <Effects effect={effect} name={person.name} home={home} /> : <Loading />}
      {!person.isRemoved && (
        <Notice
          message={`If they went home early, mark them as left: their last day is then ${formatDay(lastDay)}, and no figure changes.`}
        >
          <Button kind="quiet" label="Mark as left" isBusy={markAsLeft.isBusy} onPress={markAsLeft.run} />
        </Notice>
      )}
    </ConfirmSheet>
  );
}
