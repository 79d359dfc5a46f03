import codeMappings from 'cldr-core/supplemental/codeMappings.json';
import type { FeatureCollection, MultiPolygon, Polygon } from 'geojson';
import { isCountry, type CountriesNear } from '@/lib/domain/country';

type Countries = FeatureCollection<Polygon | MultiPolygon>;

interface Edge {
  country: string | null;
  /** Degrees east of where its column starts. */
  from: number;
  to: number;
  fromLat: number;
  toLat: number;
}

// In degrees. The atlas is off by a few kilometres, so a border town has two countries and a harbour lies at sea.
const REACHES = [0.05, 0.2];
const AROUND = [
  [0, 0],
  [1, 0],
  [0, 1],
  [-1, 0],
  [0, -1],
] as const;

const columnOf = (lng: number) => (Math.floor(lng) + 720) % 360;

function edgesByColumn({ features }: Countries): Edge[][] {
  const codes: Record<string, { _numeric?: string; _alpha3?: string }> = codeMappings.supplemental.codeMappings;
  const regions = Object.entries(codes).filter(([code]) => code.length === 2 && isCountry(code));
  const byNumber = new Map(regions.map(([code, { _numeric }]) => [_numeric, code]));
  const columns = Array.from({ length: 360 }, (): Edge[] => []);
  for (const { id, geometry } of features) {
    const country = byNumber.get(String(id)) ?? null;
    for (const ring of geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat()) {
      ring.forEach(([fromLng = 0, fromLat = 0], index) => {
        const [nextLng = fromLng, toLat = fromLat] = ring[index + 1] ?? [];
        // The short way round, at the date line.
        const toLng = nextLng - 360 * Math.round((nextLng - fromLng) / 360);
        for (let lng = Math.floor(Math.min(fromLng, toLng)); lng <= Math.max(fromLng, toLng); lng++) {
          columns[columnOf(lng)]?.push({ country, from: fromLng - lng, to: toLng - lng, fromLat, toLat });
        }
      });
    }
  }
  return columns;
}

/**
 * A place is in the country whose border a line due north crosses an odd number of times. The borders are kept by
 * degree of longitude: d3's `geoContains` walks all of them for each place, which takes seconds on a long ledger.
 */
export function createCountriesNear(countries: Countries): CountriesNear {
  const columns = edgesByColumn(countries);
  const known = new Map<string, (string | null)[]>();

  function countriesAt(lat: number, lng: number) {
    const inside = new Set<string | null>();
    const east = lng - Math.floor(lng);
    for (const edge of columns[columnOf(lng)] ?? []) {
      if (edge.from > east === edge.to > east) continue;
      const { country, from, to, fromLat, toLat } = edge;
      const crossing = fromLat + ((toLat - fromLat) * (east - from)) / (to - from);
      if (crossing > lat && !inside.delete(country)) inside.add(country);
    }
    return [...inside];
  }

  function search(lat: number, lng: number) {
    for (const reach of REACHES) {
      const found = AROUND.flatMap(([north, east]) => countriesAt(lat + north * reach, lng + east * reach));
      if (found.length > 0) return [...new Set(found)];
    }
    return [];
  }

  return ({ lat, lng }) => {
    const spot = [Number(lat.toFixed(2)), Number(lng.toFixed(2))] as const;
    const found = known.get(spot.join()) ?? search(...spot);
    known.set(spot.join(), found);
    return found;
  };
}
