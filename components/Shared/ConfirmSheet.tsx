import type { ReactNode } from 'react';
import { useAction } from '@/lib/hooks/shared/useAction';
import type { AnySheetControl } from '@/lib/hooks/shared/useSheet';
import { AppText } from './AppText';
import { Button, ButtonRow } from './Button';
import { Sheet } from './Sheet';

interface Props {
  control: AnySheetControl;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** What will change is still being worked out, so it cannot be agreed to yet. */
  isWaiting?: boolean;
  /** The sheet stays open, and says why, if this fails. */
  onConfirm?: () => Promise<unknown>;
  /** Runs once it is confirmed and the sheet has gone. */
  onDone?: () => void;
  children?: ReactNode;
}

/** Asks before something that cannot be undone. */
export function ConfirmSheet({ control, title, message, confirmLabel, cancelLabel = 'Cancel', ...props }: Props) {
  const confirm = useAction(
    async () => {
      await props.onConfirm?.();
      control.close(props.onDone);
    },
    { failure: 'Nothing was changed.' },
  );
  const footer = (
    <ButtonRow>
      <Button kind="plain" label={cancelLabel} onPress={() => control.close()} />
      <Button
        kind="danger"
        label={confirmLabel}
        disabled={props.isWaiting}
        isBusy={confirm.isBusy}
        onPress={confirm.run}
      />
    </ButtonRow>
  );
  return (
    <Sheet control={control} title={title} footer={footer}>
      {message ? <AppText tone="secondary">{message}</AppText> : null}
      {props.children}
    </Sheet>
  );
}

/** Asks before typed text is thrown away. */
export function LeaveSheet({ control, onLeave }: { control: AnySheetControl; onLeave: () => void }) {
  return (
    <ConfirmSheet
      control={control}
      title="Discard your changes?"
      message="What you entered here has not been stored."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onDone={onLeave}
    />
  );
}
