import codeMappings from 'cldr-core/supplemental/codeMappings.json';
import type { FeatureCollection, MultiPolygon, Polygon, Position } from 'geojson';
import { isCountry, type CountriesNear } from '@/lib/domain/country';
import { shortWay } from './viewport';

type Countries = FeatureCollection<Polygon | MultiPolygon>;

interface Edge {
  country: string | null;
  from: Position;
  to: Position;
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

const eastOf = (origin: number, lng: number) => 360 * shortWay((lng - origin) / 360);

const columnOf = (lng: number) => (Math.floor(lng) + 720) % 360;

function edgesByColumn({ features }: Countries): Edge[][] {
  const codes: Record<string, { _numeric?: string; _alpha3?: string }> = codeMappings.supplemental.codeMappings;
  const regions = Object.entries(codes).filter(([code]) => code.length === 2 && isCountry(code));
  const byNumber = new Map(regions.map(([code, { _numeric }]) => [_numeric, code]));
  const columns = Array.from({ length: 360 }, (): Edge[] => []);
  for (const { id, geometry } of features) {
    const country = byNumber.get(String(id)) ?? null;
    for (const ring of geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat()) {
      ring.forEach((from, index) => {
        const edge = { country, from, to: ring[index + 1] ?? from };
        const start = from[0] ?? 0;
        const end = start + eastOf(start, edge.to[0] ?? 0);
        for (let lng = Math.floor(Math.min(start, end)); lng <= Math.max(start, end); lng++) {
          columns[columnOf(lng)]?.push(edge);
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
    for (const { country, from, to } of columns[columnOf(lng)] ?? []) {
      const start = eastOf(lng, from[0] ?? 0);
      const end = eastOf(lng, to[0] ?? 0);
      if (start > 0 === end > 0) continue;
      const crossing = ((from[1] ?? 0) * end - (to[1] ?? 0) * start) / (end - start);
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
