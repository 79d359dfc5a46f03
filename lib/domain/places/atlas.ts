import type { FeatureCollection, MultiPolygon, Polygon } from 'geojson';
import { feature } from 'topojson-client';
import type { CountriesNear } from '@/lib/domain/country';

type Topology = Parameters<typeof feature>[0];
type Atlas = Topology & { objects: { countries: Topology['objects'][string] } };

const ATLASES = {
  coarse: () => import('world-atlas/countries-110m.json'),
  fine: () => import('world-atlas/countries-50m.json'),
};

/** The countries' shapes, which ship with the app and are large. */
export async function loadCountries(detail: keyof typeof ATLASES) {
  const atlas = (await ATLASES[detail]()).default as unknown as Atlas;
  return feature(atlas, atlas.objects.countries) as FeatureCollection<Polygon | MultiPolygon>;
}

let countriesNear: CountriesNear | undefined;

export async function loadCountriesNear(): Promise<CountriesNear> {
  countriesNear ??= (await import('./borders')).createCountriesNear(await loadCountries('fine'));
  return countriesNear;
}
