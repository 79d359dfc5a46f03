import fc from 'fast-check';
import { expect, test } from 'vitest';
import { placeCaptions } from './captions';
import { readCoordinates } from './coordinates';
import { legsPath } from './drawing';
import { layOutPins, PIN_SIZE, pinsInView } from './pins';
import { fitView, fromRegion, fromScreen, scaleBar, shortWay, toRegion, toScreen, toWorld, zoomView } from './viewport';

const SIZE = { width: 360, height: 500 };
const LISBON = { lat: 38.71, lng: -9.14 };
const TOKYO = { lat: 35.68, lng: 139.69 };
const FIJI = { lat: -18.1, lng: 178.4 };
const SAMOA = { lat: -13.8, lng: -171.8 };

const COFFEE = { item: 'Coffee', amount: '2.5', currency: 'EUR', homeCurrency: 'EUR' };

const stopsAt = (places) => places.map((place, index) => ({ ...place, ...COFFEE, id: `e${index}`, number: index + 1 }));
const numbersOf = (pins) => pins.map(({ stops }) => stops.map(({ number }) => number));
const layOut = (places) => layOutPins(stopsAt(places), fitView(places, SIZE).scale);

// Scattered from metres to continents round any centre, the poles and the date line included.
const scatter = fc
  .tuple(
    fc.constantFrom(LISBON, { lat: 0, lng: 180 }, { lat: 89, lng: 0 }),
    fc.constantFrom(1e-6, 1e-3, 0.1, 9),
    fc.array(fc.tuple(fc.integer({ min: -20, max: 20 }), fc.integer({ min: -20, max: 20 })), {
      minLength: 1,
      maxLength: 80,
      size: 'max',
    }),
  )
  .map(([centre, step, offsets]) =>
    offsets.map(([north, east]) => ({
      lat: Math.max(-90, Math.min(90, centre.lat + north * step)),
      lng: shortWay((centre.lng + east * step) / 360) * 360,
    })),
  );

test('in the fitted view every stop is on exactly one pin, and no pin covers another', () => {
  fc.assert(
    fc.property(scatter, (places) => {
      const view = fitView(places, SIZE);
      const shown = pinsInView(layOut(places).pins, view, SIZE, -PIN_SIZE / 2);
      const numbers = numbersOf(shown.map(({ pin }) => pin)).flat();
      expect(numbers.sort((a, b) => a - b)).toEqual(places.map((_, index) => index + 1));
      const gaps = shown.flatMap((a, index) =>
        shown.slice(0, index).map((b) => Math.hypot(a.at.x - b.at.x, a.at.y - b.at.y)),
      );
      expect(Math.min(...gaps)).toBeGreaterThanOrEqual(PIN_SIZE);
    }),
  );
});

test('a few stops at one spot each get a pin, and many share one', () => {
  expect(numbersOf(layOut([LISBON, LISBON, LISBON]).route)).toEqual([[1], [2], [3]]);
  expect(layOut(Array(2000).fill(LISBON)).pins.map(({ stops }) => stops.length)).toEqual([2000]);
});

test('each pin gets its item and amount on a free side, and a shared one its count', () => {
  const wordsAt = (places) =>
    placeCaptions(pinsInView(layOut(places).pins, fitView(places, SIZE), SIZE, 0), SIZE).map(({ title, amount }) => [
      title,
      amount,
    ]);
  expect(wordsAt([LISBON, LISBON, LISBON])).toEqual(Array(3).fill(['Coffee', '€2.50']));
  expect(wordsAt([...Array(8).fill(LISBON), TOKYO])).toEqual([
    ['8 expenses', null],
    ['Coffee', '€2.50'],
  ]);
});

test('no caption covers a pin or another caption', () => {
  fc.assert(
    fc.property(scatter, (places) => {
      const shown = pinsInView(layOut(places).pins, fitView(places, SIZE), SIZE, 0);
      const captions = placeCaptions(shown, SIZE);
      const boxes = [...captions, ...shown.map(({ at }) => ({ ...at, width: 32, height: 32 }))];
      const depth = (a, b) =>
        Math.min((a.width + b.width) / 2 - Math.abs(a.x - b.x), (a.height + b.height) / 2 - Math.abs(a.y - b.y));
      expect(captions.filter((a) => boxes.some((b) => a !== b && depth(a, b) > 1))).toEqual([]);
    }),
  );
});

test('a long route seen from afar keeps each pin in its city, and fans out close up', () => {
  const cities = [LISBON, { lat: 48.86, lng: 2.35 }, { lat: 52.52, lng: 13.4 }];
  const places = cities.flatMap((city) => Array(4).fill(city));
  expect(layOut(places).route).toMatchObject(cities.map((city) => ({ ...toWorld(city), stops: { length: 4 } })));
  expect(layOutPins(stopsAt(places), fitView([LISBON], SIZE).scale).pins).toHaveLength(12);
});

test('three stops in Lisbon and one in Tokyo are two pins, joined across Asia', () => {
  const places = [LISBON, { lat: 38.7, lng: -9.2 }, { lat: 38.69, lng: -9.21 }, TOKYO];
  const { route } = layOut(places);
  expect(numbersOf(route)).toEqual([[1, 2, 3], [4]]);
  expect(route).toMatchObject([LISBON, TOKYO].map(toWorld));
  expect(legsPath([route], fitView(places, SIZE), SIZE)).toMatch(/^M76(\.\d)?,[\d.]+L284,[\d.]+$/);
});

test('stops in Lisbon and Sintra still get a pin each on the way to Porto', () => {
  const places = [LISBON, { lat: 38.8, lng: -9.39 }, { lat: 41.15, lng: -8.61 }];
  expect(numbersOf(layOut(places).route)).toEqual([[1], [2], [3]]);
});

// A fan is up to 82 km from its hub to a pin, and a stop can be sent to its far side.
test('no pin is moved more than 165 km from its stop', () => {
  const EQUATOR_KM = 40_075;
  fc.assert(
    fc.property(scatter, fc.integer({ min: 1, max: 10 }), (places, count) => {
      const { pins } = layOut([...places.slice(0, count), places[0]]);
      for (const { x, y, movedFrom = { x, y } } of pins) {
        expect(Math.hypot(shortWay(x - movedFrom.x), y - movedFrom.y) * EQUATOR_KM).toBeLessThan(165);
      }
    }),
  );
});

test('a route across the date line is fitted and drawn the short way', () => {
  const view = fitView([FIJI, SAMOA], SIZE);
  const [from, to] = [FIJI, SAMOA].map(toWorld);
  expect([from, to].map((point) => Math.round(toScreen(point, view, SIZE).x))).toEqual([76, 284]);
  expect(legsPath([[from, to]], view, SIZE)).toMatch(/^M76,[\d.]+L284,[\d.]+$/);
  expect(toRegion(view, SIZE)).toMatchObject({
    longitude: expect.closeTo(-176.7),
    longitudeDelta: expect.closeTo(16.96),
  });
});

test('seen from the far side of the world, that leg leaves one edge and enters at the other', () => {
  const path = legsPath([[toWorld(FIJI), toWorld(SAMOA)]], { x: 0.5, y: 0.5, scale: 360 }, SIZE);
  expect(path.match(/[ML][-\d.]+/g)).toEqual(['M358.4', 'L368', 'M-1.6', 'L8.2']);
});

test("the phone map's region is read back, also when it reports a negative width", () => {
  const view = fitView([FIJI, SAMOA], SIZE);
  const region = toRegion(view, SIZE);
  expect(fromRegion(region, SIZE).scale).toBeCloseTo(view.scale);
  expect(fromRegion({ ...region, longitudeDelta: region.longitudeDelta - 360 }, SIZE).scale).toBeCloseTo(view.scale);
});

test('zooming keeps the point under the fingers in place', () => {
  const [view, focus] = [fitView([FIJI, SAMOA], SIZE), { x: 40, y: 400 }];
  const after = toScreen(fromScreen(focus, view, SIZE), zoomView(view, 3, focus, SIZE), SIZE);
  expect(after).toEqual({ x: expect.closeTo(40), y: expect.closeTo(400) });
});

test('the scale bar measures the ground at the latitude shown', () => {
  // A degree of longitude at 60° north is 55.66 km, here 100 pixels.
  const view = { ...toWorld({ lat: 60, lng: 10 }), scale: 36_000 };
  expect(scaleBar(view, 100)).toEqual({ label: '50 km', width: expect.closeTo(89.83, 1) });
});

test.each([
  '38.71, -9.14',
  ' 38.71   -9.14 ',
  '38,71 −9,14',
  '38,71, -9,14',
  '38,71;-9,14',
  '(38.71,-9.14)',
  '38.71° N, 9.14° w',
])('"%s" is read as coordinates', (text) => expect(readCoordinates(text)).toEqual(LISBON));

test.each(['', 'Lisbon', '38.71', '38,71', '1,2,3', '91, 0', '0, 181', '9.14 W 38.71 N'])('"%s" is not', (text) =>
  expect(readCoordinates(text)).toBeNull(),
);
