import { Platform } from 'react-native';
import { Section } from '@/components/Shared/Card';
import { ListRow } from '@/components/Shared/ListRow';
import { usesSystemMap } from '@/lib/platform/mapSupport';

export function Privacy() {
  return (
    <Section title="Privacy">
      <ListRow
        icon="shield-checkmark-outline"
        title="No ads, no analytics, no account"
        detail="There is no developer server. Speech is recognised on this device. Beyond what you share yourself, only the following leaves it."
      />
      <ListRow
        icon="swap-horizontal-outline"
        title="The exchange rate request"
        detail="It sends a date to api.frankfurter.dev, which sees your internet address. It holds no amount, currency or place."
      />
      {Platform.OS === 'ios' && (
        <ListRow
          icon="cloud-outline"
          title="Your own iCloud"
          detail="Trips and photos sync there while you are signed in."
        />
      )}
      {usesSystemMap && (
        <ListRow
          icon="map-outline"
          title="Map tiles"
          detail={`While a map is open, ${Platform.OS === 'ios' ? 'Apple' : 'Google'} is asked for the area on screen.`}
        />
      )}
    </Section>
  );
}
