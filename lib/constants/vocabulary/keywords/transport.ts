import type { KeywordGroups } from './types';

export const TRANSPORT: KeywordGroups = [
  {
    range: 'fare',
    words: `metro, subway, tube, underground, mrt, lrt, mtr, bts, skytrain, rer, u-bahn, s-bahn, tram, streetcar, trolley, trolleybus,
      monorail, light rail, funicular, vaporetto, water bus, jeepney, tricycle, trike, pedicab, cyclo, becak, bemo, angkot,
      songthaew, matatu, dala dala, daladala, tro tro, trotro, danfo, keke, okada, boda, boda boda, bodaboda, bajaj, bajaji, moto,
      mototaxi, ojek, xe om, habal habal, tap tap, colectivo, collectivo, combi, guagua, dolmus, marshrutka, sherut, louage, abra,
      auto, rickshaw, autorickshaw, tuk tuk, tuktuk, toll, toll road, toll booth, vignette, congestion charge, parking, car park,
      parking lot, parking meter, parking garage, parking ticket, valet, oyster card, octopus card, suica, suica card, pasmo, pasmo card,
      icoca, ic card, t-money, t-money card, easycard, easy card, ez-link, ez-link card, opal card, myki, myki card, navigo, navigo card,
      leap card, rabbit card, presto card, clipper card, istanbulkart, metro card, metrocard, subway card, bus card, tram card,
      train card, transit card, transport card, travel card, travelcard, rail card, railcard, fare card, fuel card, toll card,
      oyster top up, e-scooter, lime scooter, city bike, bike share`,
  },
  {
    range: 'ride',
    words: `taxi, cab, minicab, taxicab, uber, lyft, grab, grabcar, bolt, careem, didi, ola, gojek, cabify, indrive, indriver, yandex,
      yango, pickme, passapp, rapido, free now, rideshare, ride share, blablacar, water taxi, car wash`,
  },
  {
    range: 'journey',
    words: `transport, transportation, transit, public transport, travel, fare, bus, minibus, microbus, coach, shuttle, van, minivan,
      train, rail, railway, sleeper, shinkansen, bullet train, ktx, tgv, eurostar, amtrak, renfe, trenitalia, italo, sncf,
      deutsche bahn, eurail, interrail, jr pass, rail pass, heathrow express, airport express, flixbus, redbus, irctc, ouigo, regiojet, via rail, e-toll, fastag, lpg, cng, benzine, gasolina, megabus, greyhound,
      national express, ferry, boat, speedboat, longtail, catamaran, hydrofoil, lancha, panga, pirogue, crossing, airport transfer,
      hotel transfer, private transfer, boat transfer, bus transfer, van transfer, shuttle transfer, taxi transfer, ferry transfer,
      port transfer, station transfer, car transfer, shared transfer, return transfer, island transfer, resort transfer,
      airport pickup, airport pick up, airport drop off, airport run, fuel, gas, gasoline, petrol, diesel, unleaded, gas station,
      petrol station, fill up, filled up, full tank, ev charging, car charging, shell, bp, chevron, pemex, engine oil, motor oil,
      oil change, tire, tyre, flat tire, puncture, tire repair, tyre repair, car repair, van repair, bus repair, truck repair,
      mechanic, tow truck, towing, scooter, moped, motorbike, motorcycle, bike, bicycle, e-bike, baggage, baggage fee, luggage fee,
      bag fee, checked bag, checked luggage, extra bag, extra luggage, excess luggage, carry on, seat reservation, seat selection,
      seat upgrade, one way, round trip, return ticket, departure tax, airport tax, terminal fee, commute, mileage`,
  },
  {
    range: 'vehicle',
    words: `car, rental car, hire car, car rental, car hire, jeep, truck, pickup truck, 4x4, land cruiser, campervan, camper van,
      motorhome, rv, vehicle, golf cart, hertz, avis, sixt, europcar, turo, chauffeur`,
  },
  {
    range: 'flight',
    words: `flight, airfare, air fare, plane, airplane, aeroplane, airline, airways, air ticket, seaplane, ryanair, easyjet,
      wizz air, airasia, air asia, jetstar, vietjet, cebu pacific, indigo, lufthansa, qantas, klm, jetblue, southwest, avianca,
      latam, vueling, air france, air canada, korean air`,
  },
  {
    range: 'any',
    strength: 'general',
    words:
      'ride, driver, lift, journey, transfer, pickup, drop off, day pass, weekly pass, week pass, monthly pass, hour pass, hour ticket',
  },
  {
    range: 'any',
    strength: 'hint',
    words: 'airport, station, train station, bus station, bus stop, port, terminal, rental',
  },
];
