import type { Whereabouts } from '@/lib/domain/country';

const POSITION = "' ' || round(lat, 2) || ' ' || round(lng, 2)";

/** What an expense's country is told from, as a key: "PT", or " EUR" with any position. A refund has its expense's. */
export const WHEREABOUTS = `COALESCE(country, ' ' || currency || COALESCE(IIF(refundOf IS NULL, ${POSITION},
  (SELECT ${POSITION} FROM expenses AS paid WHERE paid.id = expenses.refundOf)), ''))`;

export function readWhereabouts(key: string): Whereabouts {
  const [country, currency = '', lat, lng] = key.split(' ');
  return { country: country || null, currency, lat: lat ? Number(lat) : null, lng: lng ? Number(lng) : null };
}
