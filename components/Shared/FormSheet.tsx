import { useSheet } from '@/lib/hooks/shared/useSheet';
import { LeaveSheet } from './ConfirmSheet';
import { Sheet, type SheetProps } from './Sheet';

/** A sheet that asks before it is dismissed with changes in it. */
export function FormSheet({ isDirty, children, ...props }: SheetProps & { isDirty: boolean }) {
  const leaving = useSheet();
  return (
    <Sheet {...props} onDismiss={isDirty ? () => leaving.open() : undefined}>
      {children}
      <LeaveSheet control={leaving} onLeave={() => props.control.close()} />
    </Sheet>
  );
}
