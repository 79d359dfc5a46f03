import { ListRow } from '@/components/Shared/ListRow';
import { SearchedOptions } from '@/components/Shared/SearchedOptions';
import { Sheet } from '@/components/Shared/Sheet';
import { countryName, countryOf, searchCountries, type Whereabouts } from '@/lib/domain/country';
import { useRefunded } from '@/lib/hooks/expenses/queries';
import { useCountriesNear } from '@/lib/hooks/places/useCountriesNear';
import { useSheet } from '@/lib/hooks/shared/useSheet';
import type { Id } from '@/types/basics';

interface Props {
  own: Whereabouts;
  /** A refund has no position, and goes by that of its expense. */
  refundOf: Id | null;
  onChange: (country: string) => void;
}

export function CountryRow({ own, refundOf, onChange }: Props) {
  const { lat, lng } = useRefunded(refundOf)?.expense ?? own;
  const entry = { ...own, lat, lng };
  const sheet = useSheet();
  const country = countryOf(entry, useCountriesNear([entry]).countriesNear);
  const name = countryName(country);
  return (
    <>
      <ListRow icon="flag-outline" title="Country" value={name} aria-label={`Country, ${name}`} onPress={sheet.open} />
      <Sheet control={sheet} title="Country" isTall>
        <SearchedOptions
          label="Search countries"
          whenEmpty="No country matches. Try its English name."
          search={searchCountries}
          value={country}
          onChange={(chosen) => {
            onChange(chosen);
            sheet.close();
          }}
        />
      </Sheet>
    </>
  );
}
