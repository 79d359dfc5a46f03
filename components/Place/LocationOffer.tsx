export function LocationOffer() {
  return null;
}
