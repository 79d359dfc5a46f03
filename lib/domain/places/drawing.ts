import { geoIdentity, geoMercator, geoPath, geoStream, type GeoPermissibleObjects } from 'd3-geo';
import type { Size } from '@/types/geometry';
import { shortWay, toScreen, type Point, type Viewport } from './viewport';

type Line = [x: number, y: number][];

/** A closed outline on the world, with its bounds so that it can be skipped unseen. */
export interface Outline {
  points: Line;
  west: number;
  east: number;
  top: number;
  bottom: number;
}

const OVERDRAW = 8;

// Clipped, because at street scale a leg between continents is millions of pixels long.
const clippedPath = ({ width, height }: Size) =>
  geoPath(
    geoIdentity().clipExtent([
      [-OVERDRAW, -OVERDRAW],
      [width + OVERDRAW, height + OVERDRAW],
    ]),
  ).digits(1);

/** An SVG path of straight legs, each drawn the short way round, and once however often it was travelled. */
export function legsPath(legs: [Point, Point][], view: Viewport, size: Size): string {
  const lines = new Map<string, Line>();
  for (const [from, to] of legs) {
    const [start, end] = [toScreen(from, view, size), toScreen(to, view, size)];
    const run = shortWay(to.x - from.x) * view.scale;
    const draw = (x: number) =>
      lines.set([x, start.y, run, end.y].map(Math.round).join(), [
        [x, start.y],
        [x + run, end.y],
      ]);
    draw(start.x);
    // A leg that leaves one side of the world comes back in at the other.
    if (Math.abs(start.x + run - end.x) > 1) draw(end.x - run);
  }
  return clippedPath(size)({ type: 'MultiLineString', coordinates: [...lines.values()] }) ?? '';
}

/** An SVG path whose round line caps draw a dot at each point. */
export const dotsPath = (points: Point[], view: Viewport, size: Size): string =>
  legsPath(
    points.map((point) => [point, { x: point.x, y: point.y + 0.2 / view.scale }]),
    view,
    size,
  );

/** An SVG path of squares that move with the ground. */
export function gridPath(view: Viewport, { width, height }: Size, step: number): string {
  const lines = (centre: number, length: number, line: (at: string) => string) => {
    const first = (length / 2 - centre * view.scale) % step;
    return Array.from({ length: Math.ceil(length / step) + 2 }, (_, index) => line((first + index * step).toFixed(1)));
  };
  return [
    ...lines(view.x, width, (x) => `M${x},0V${height}`),
    ...lines(view.y, height, (y) => `M0,${y}H${width}`),
  ].join('');
}

/** Projects shapes once, cut at the date line, so that drawing them is only scaling. */
export function toOutlines(shapes: GeoPermissibleObjects): Outline[] {
  const outlines: Outline[] = [];
  let outline: Outline;
  const projection = geoMercator()
    .scale(1 / (2 * Math.PI))
    .translate([0.5, 0.5])
    .precision(0);
  const ignore = () => {};
  const stream = projection.stream({
    polygonStart: ignore,
    polygonEnd: ignore,
    lineStart: () => (outline = { points: [], west: 1, east: 0, top: 1, bottom: 0 }),
    lineEnd: () => outlines.push(outline),
    point(x, y) {
      outline.points.push([x, y]);
      outline.west = Math.min(outline.west, x);
      outline.east = Math.max(outline.east, x);
      outline.top = Math.min(outline.top, y);
      outline.bottom = Math.max(outline.bottom, y);
    },
  });
  geoStream(shapes, stream);
  return outlines;
}

/** An SVG path of the outlines in view, on every copy of the world that the view reaches. */
export function outlinesPath(outlines: Outline[], view: Viewport, size: Size): string {
  const [width, height] = [size.width / view.scale, size.height / view.scale];
  const [west, top] = [view.x - width / 2, view.y - height / 2];
  const path = clippedPath(size);
  const parts: (string | null)[] = [];
  for (let copy = Math.floor(west); copy < west + width; copy++) {
    const left = west - copy;
    for (const outline of outlines) {
      if (outline.east < left || outline.west > left + width) continue;
      if (outline.bottom < top || outline.top > top + height) continue;
      const ring = outline.points.map(([x, y]) => [(x - left) * view.scale, (y - top) * view.scale]);
      parts.push(path({ type: 'Polygon', coordinates: [[...ring, ...ring.slice(0, 1)]] }));
    }
  }
  return parts.join('');
}
