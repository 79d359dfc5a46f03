import { Button } from '@/components/Shared/Button';
import { Notice } from '@/components/Shared/Notice';
import { useLocationAccess } from '@/lib/hooks/places/useLocationAccess';

export function PermissionNotice() {
  const { permission, allow } = useLocationAccess();
  if (permission === undefined || permission === 'granted') return null;
  const remedy = allow ? 'You can still set a place by hand.' : 'Allow it in your browser, or set a place by hand.';
  return (
    <Notice
      tone="warning"
      icon="navigate-outline"
      message={`Location permission is off, so new expenses get no pin. ${remedy}`}
    >
      {allow && <Button kind="quiet" label="Turn on location" onPress={allow} />}
    </Notice>
  );
}
