import { Button } from '@/components/Shared/Button';
import { Notice } from '@/components/Shared/Notice';
import { useLocationAccess } from '@/lib/hooks/places/useLocationAccess';

export function LocationOffer() {
  const { shouldOffer, allow, decline } = useLocationAccess();
  if (!shouldOffer || !allow) return null;
  return (
    <Notice icon="location-outline" message="Keep where you were with each expense, to draw your route on the map?">
      <Button kind="quiet" label="No thanks" onPress={decline} />
      <Button kind="quiet" label="Allow location" onPress={allow} />
    </Notice>
  );
}
