import type { Coordinates } from '@/types/basics';
import type { Size } from '@/types/geometry';

/** On the Mercator world, a square of side 1 that repeats to the east and west; or, in pixels, on the screen. */
export interface Point {
  x: number;
  y: number;
}

/** What a map shows: its centre, and the width of the whole world in pixels. */
export interface Viewport extends Point {
  scale: number;
}

const RADIANS = Math.PI / 180;
const EDGE_LATITUDE = 85.05;
const EQUATOR_METRES = 40_075_017;
const SCALES = { world: 200, neighbourhood: 2 ** 23, street: 2 ** 27 };
// Room for a pin that is fanned out, and along the bottom for the map's buttons.
const FIT_MARGIN = 76;
const BUTTONS_HEIGHT = 44;

export const clamp = (value: number, low: number, high: number): number => Math.min(high, Math.max(low, value));

/** An east-west distance, taken the short way round. */
export const shortWay = (distance: number): number => distance - Math.round(distance);

export const toWorld = ({ lat, lng }: Coordinates): Point => ({
  x: lng / 360 + 0.5,
  y: 0.5 - Math.asinh(Math.tan(clamp(lat, -EDGE_LATITUDE, EDGE_LATITUDE) * RADIANS)) / (2 * Math.PI),
});

export const fromWorld = ({ x, y }: Point): Coordinates => ({
  lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS,
  lng: shortWay(x - 0.5) * 360,
});

export const toScreen = ({ x, y }: Point, view: Viewport, { width, height }: Size): Point => ({
  x: shortWay(x - view.x) * view.scale + width / 2,
  y: (y - view.y) * view.scale + height / 2,
});

export const fromScreen = ({ x, y }: Point, view: Viewport, { width, height }: Size): Point => ({
  x: view.x + (x - width / 2) / view.scale,
  y: view.y + (y - height / 2) / view.scale,
});

/** The narrowest stretch of longitude that holds every point: all but the widest gap between them. */
function narrowestSpan(points: Point[]) {
  const xs = Float64Array.from(points, ({ x }) => x).sort();
  let span = { west: 0, width: Infinity };
  xs.forEach((west, index) => {
    const east = index === 0 ? (xs[xs.length - 1] ?? west) : (xs[index - 1] ?? west) + 1;
    if (east - west < span.width) span = { west, width: east - west };
  });
  return span;
}

/** The closest view that holds every place, or the world when there is none. */
export function fitView(places: Coordinates[], size: Size): Viewport {
  if (places.length === 0) return { x: 0.5, y: 0.45, scale: Math.max(size.width, size.height) };
  const points = places.map(toWorld);
  const { west, width } = narrowestSpan(points);
  const top = points.reduce((least, { y }) => Math.min(least, y), 1);
  const bottom = points.reduce((most, { y }) => Math.max(most, y), 0);
  const room = (side: number, taken = 0) => Math.max(side - taken - 2 * FIT_MARGIN, side / 4);
  const scale = Math.min(
    room(size.width) / width,
    room(size.height, BUTTONS_HEIGHT) / (bottom - top),
    SCALES.neighbourhood,
  );
  return { x: west + width / 2, y: (top + bottom + BUTTONS_HEIGHT / scale) / 2, scale };
}

export const panView = (view: Viewport, by: Point): Viewport => ({
  x: view.x - by.x / view.scale,
  y: clamp(view.y - by.y / view.scale, 0, 1),
  scale: view.scale,
});

/** Zooms so that what is under `focus`, a point on the screen, stays there. */
export function zoomView(view: Viewport, factor: number, focus: Point, size: Size): Viewport {
  const scale = clamp(view.scale * factor, Math.min(SCALES.world, view.scale), SCALES.street);
  const centred = { ...fromScreen(focus, view, size), scale };
  return panView(centred, { x: focus.x - size.width / 2, y: focus.y - size.height / 2 });
}

export const metresPerPixel = (view: Viewport): number =>
  (EQUATOR_METRES * Math.cos(fromWorld(view).lat * RADIANS)) / view.scale;

/** The longest round distance that fits in `maxWidth` pixels. */
export function scaleBar(view: Viewport, maxWidth: number): { label: string; width: number } {
  const most = metresPerPixel(view) * maxWidth;
  const power = 10 ** Math.floor(Math.log10(most));
  const metres = power * ([5, 2].find((step) => step * power <= most) ?? 1);
  const label = metres < 1000 ? `${metres} m` : `${(metres / 1000).toLocaleString()} km`;
  return { label, width: metres / metresPerPixel(view) };
}

interface Region {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

/** The same view as the phone's own map takes it. */
export function toRegion(view: Viewport, size: Size): Region {
  const { lat, lng } = fromWorld(view);
  const latitudeAt = (y: number) => fromWorld(fromScreen({ x: 0, y }, view, size)).lat;
  return {
    latitude: lat,
    longitude: lng,
    latitudeDelta: latitudeAt(0) - latitudeAt(size.height),
    // Google's map wraps the edges, so a whole world's width would mean none.
    longitudeDelta: Math.min(350, (size.width / view.scale) * 360),
  };
}

export function fromRegion({ latitude, longitude, longitudeDelta }: Region, size: Size): Viewport {
  // Across the date line Google's map gives east minus west, which is negative.
  const degrees = longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360;
  return { ...toWorld({ lat: latitude, lng: longitude }), scale: (size.width * 360) / degrees };
}
