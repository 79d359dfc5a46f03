import type { Size } from '@/types/geometry';
import { stopName, type Stop } from './stops';
import { shortWay, toScreen, toWorld, type Point, type Viewport } from './viewport';

/** A pin on the world. It stands for several stops where there is no room to show them apart. */
export interface Pin extends Point {
  /** In time order. */
  stops: [Stop, ...Stop[]];
  /** Where it belongs, if it was moved aside. */
  movedFrom?: Point;
}

export interface PinLayout {
  /** In time order of their first stops. */
  pins: Pin[];
  /** The pins in the order visited. */
  route: Pin[];
}

export const PIN_SIZE = 44;

const SPACING = PIN_SIZE + 4;
const MOST_MOVED_ASIDE = 6;
// In worlds: 80 km at the equator. Moved further, a pin would stand in another country or far out at sea.
const FURTHEST_ASIDE = 0.002;
const DIRECTIONS = Array.from({ length: 12 }, (_, index) => (index * Math.PI) / 6);

/** Finds a pin near a point in constant time, by keeping the pins in cells at least as wide as their spacing. */
function createBoard(spacing: number) {
  const cells = new Map<number, Pin[]>();
  const columns = Math.max(1, Math.floor(1 / spacing));
  const cellOf = ({ x, y }: Point, east = 0, south = 0) =>
    (Math.floor(y * columns) + south) * columns + ((Math.floor(x * columns) + east + 2 * columns) % columns);
  const isNear = (a: Point, b: Point) => Math.hypot(shortWay(a.x - b.x), a.y - b.y) < spacing;
  return {
    isNear,
    add: (pin: Pin) => cells.set(cellOf(pin), [...(cells.get(cellOf(pin)) ?? []), pin]),
    pinNear(point: Point): Pin | undefined {
      for (const east of [0, -1, 1]) {
        for (const south of [0, -1, 1]) {
          const pin = cells.get(cellOf(point, east, south))?.find((each) => isNear(each, point));
          if (pin) return pin;
        }
      }
    },
  };
}

/** Free places round a pin for all its other stops, each on its own side. Null when there is no room. */
function fanOut(hub: Pin, board: ReturnType<typeof createBoard>, radius: number): Pin[] | null {
  const fanned: Pin[] = [];
  for (const stop of hub.stops.slice(1)) {
    const home = toWorld(stop);
    const bearing = Math.atan2(home.y - hub.y, shortWay(home.x - hub.x));
    const spot = [...DIRECTIONS]
      .sort((a, b) => Math.cos(b - bearing) - Math.cos(a - bearing))
      .map((angle) => ({ x: hub.x + radius * Math.cos(angle), y: hub.y + radius * Math.sin(angle) }))
      .find((each) => !board.pinNear(each) && !fanned.some((pin) => board.isNear(pin, each)));
    if (!spot) return null;
    fanned.push({ ...spot, stops: [stop], movedFrom: home });
  }
  return fanned;
}

/** Places pins so that none covers another at this scale: a few at one spot fan out, and more share a pin. */
export function layOutPins(stops: Stop[], scale: number): PinLayout {
  const spacing = SPACING / scale;
  const board = createBoard(spacing);
  const pins: Pin[] = [];
  const add = (pin: Pin) => {
    board.add(pin);
    pins.push(pin);
  };

  for (const stop of stops) {
    const point = toWorld(stop);
    const near = board.pinNear(point);
    if (near) near.stops.push(stop);
    else add({ ...point, stops: [stop] });
  }
  const mostAside = spacing <= FURTHEST_ASIDE ? MOST_MOVED_ASIDE : 0;
  for (const hub of pins.filter(({ stops: { length } }) => length > 1 && length <= 1 + mostAside)) {
    const fanned = fanOut(hub, board, spacing * 1.02);
    if (fanned) hub.stops = [hub.stops[0]];
    fanned?.forEach(add);
  }

  const visits: Pin[] = [];
  for (const pin of pins) for (const { number } of pin.stops) visits[number - 1] = pin;
  return {
    pins: pins.sort((a, b) => a.stops[0].number - b.stops[0].number),
    route: visits.filter((pin, index) => pin !== visits[index - 1]),
  };
}

/** The pins on the screen or within `margin` pixels of it, each with its place there. */
export const pinsInView = (pins: Pin[], view: Viewport, size: Size, margin: number) =>
  pins
    .map((pin) => ({ pin, at: toScreen(pin, view, size) }))
    .filter(({ at: { x, y } }) => x > -margin && x < size.width + margin && y > -margin && y < size.height + margin);

export const pinName = ({ stops: [first, ...others] }: Pin): string =>
  others.length === 0 ? stopName(first) : `${stopName(first)}, and ${others.length.toLocaleString()} more here`;
