import { listOf } from '@/lib/domain/parse/text/phrases';

// The parser's test sentences seek out the exotic. These give ordinary purchases their due in the word model.

const DAILY = `breakfast, lunch, dinner, coffee, tea, beer, beers, wine, water, drinks, snacks, groceries, sandwich, pizza,
  burger, ice cream, taxi, cab, bus, train, tram, metro, subway, ferry, bus ticket, train ticket, train tickets, parking,
  petrol, gas, fuel, hotel, hostel, room, museum, museum tickets, tickets, tour, souvenirs, gifts, tip, laundry, book`;

const OCCASIONAL = `brunch, supper, dessert, takeaway, takeout, picnic, meal, coffees, latte, cappuccino, espresso, green tea,
  hot chocolate, juice, orange juice, smoothie, milkshake, soda, coke, lemonade, milk, cider, pint, cocktail, cocktails,
  bottled water, bottle of wine, bread, cheese, eggs, bacon, fruit, apples, bananas, oranges, vegetables, yogurt, cereal,
  chocolate, sweets, candy, cookies, biscuits, crisps, chips, fries, fish and chips, cake, pie, pastry, pastries, croissant,
  croissants, muffin, bagel, donut, donuts, pancakes, waffles, toast, sandwiches, burgers, hot dog, kebab, salad, soup,
  pasta, noodles, rice, chicken, fish, steak, seafood, sushi, curry, tacos, burrito, tapas, gelato, popcorn, bakery,
  supermarket, restaurant, cafe, pub, bar, food, street food, taxi ride, taxi fare, cab ride, uber, bus fare, bus pass,
  bus tickets, train fare, night train, tram ticket, metro ticket, metro pass, subway ticket, day pass, ferry ticket, boat,
  coach, shuttle, airport bus, airport taxi, airport shuttle, flight, flights, plane ticket, car rental, rental car, car hire,
  bike rental, bike hire, scooter, diesel, toll, tolls, road toll, parking fee, cable car, luggage storage, baggage fee,
  hotel room, motel, youth hostel, guesthouse, apartment, airbnb, accommodation, campsite, camping, cabin, bed and breakfast,
  museum ticket, museum entry, entrance fee, entry fee, gallery, art gallery, castle, palace, cathedral, zoo, aquarium,
  cinema, movie, movie tickets, cinema tickets, theatre, theatre tickets, concert, concert tickets, opera, show, festival,
  theme park, walking tour, guided tour, city tour, bus tour, boat tour, boat trip, day trip, river cruise, cooking class,
  wine tasting, audio guide, bowling, golf, swimming pool, gym, spa, massage, ski pass, kayak rental, football tickets,
  souvenir, gift, presents, postcard, postcards, stamps, magnet, map, books, guidebook, magazine, newspaper, notebook, pens,
  flowers, toys, clothes, shirt, t-shirt, jeans, shorts, dress, sweater, jacket, coat, raincoat, hat, cap, scarf, gloves,
  socks, shoes, boots, sandals, swimsuit, belt, bag, backpack, suitcase, wallet, sunglasses, umbrella, towel, sunscreen,
  toiletries, toothpaste, toothbrush, shampoo, soap, deodorant, tissues, medicine, painkillers, pharmacy, batteries, charger,
  phone charger, adapter, headphones, sim card, water bottle, supplies, donation, offering, haircut, insurance, postage`;

const LONGER = `taxi to the airport, taxi to the hotel, taxi from the station, taxi home, bus to the airport, bus to town,
  train to Paris, train to Rome, flight to Berlin, bus to Madrid, ferry to the island, lunch at the market, dinner at the hotel,
  coffee at the airport, drinks at the bar, coffee and cake, burger and fries, beer and pizza, bread and milk, gift for my wife,
  gift for dad, present for mom, flowers for mum, gifts for the kids, tip for the driver, tip for the guide, room for the night,
  chicken salad, cheese sandwich, seafood dinner, hotel breakfast, airport parking, palace tour, harbour tour, food tour,
  zoo entry, cathedral tickets, beach towel, museum shop`;

const SHAPES = `ITEM PRICE PAID, ITEM PRICE PAID, ITEM PRICE by card, ITEM PRICE in cash, ITEM PRICE on my card,
  ITEM PRICE with my card, ITEM PRICE paid PAID, ITEM PRICE paid by card, ITEM PAID PRICE, ITEM was PRICE PAID,
  the ITEM cost PRICE PAID, ITEM for PRICE PAID, PRICE for ITEM PAID, PRICE PAID for ITEM, PRICE PAID ITEM,
  paid PRICE PAID for the ITEM, paid PRICE for ITEM in cash, paid PRICE by card for ITEM, I paid PRICE for the ITEM by card,
  spent PRICE on ITEM PAID, bought a ITEM for PRICE PAID, bought ITEM for PRICE with my card`;

const PAYMENTS = ['cash', 'card', 'cash', 'card', 'credit card', 'cash', 'card', 'debit card', 'card'];
const UNITS = ['euros', 'dollars', 'pounds'];
const SMALL_PRICES = ['NUMBER UNIT', 'NUMBER CENTS', 'NUMBER UNIT', 'NUMBER UNIT CENTS', 'NUMBER UNIT'];
const CENTS = ['fifty', 'twenty', 'ninety nine', 'fifty', 'eighty', 'seventy five', 'forty'];
const MOST_WITH_CENTS = 25;
const DAILY_REPEATS = 6;

export const EVERYDAY_ITEMS = [DAILY, OCCASIONAL].flatMap(listOf);

export const turnOf = (list: string[], index: number) => list[index % list.length] ?? '';

/** From 2 to 200, in no order, and rarer as they rise. */
export const priceAt = (index: number) => Math.round(2 * 100 ** (((index * 37) % 101) / 101));

/** Each item in a few shapes of sentence. */
export function everydaySentences(): string[] {
  const items = [...Array<string>(DAILY_REPEATS).fill(DAILY), OCCASIONAL, OCCASIONAL, LONGER, LONGER].flatMap(listOf);
  const shapes = listOf(SHAPES);
  return items.map((item, index) =>
    turnOf(shapes, index % 2 === 0 ? 0 : index >> 1)
      .replace('ITEM', item)
      .replace('PRICE', priceAt(index) < MOST_WITH_CENTS ? turnOf(SMALL_PRICES, index) : 'NUMBER UNIT')
      .replace('NUMBER', String(priceAt(index)))
      .replace('CENTS', turnOf(CENTS, index))
      .replace('UNIT', turnOf(UNITS, index))
      .replace('PAID', turnOf(PAYMENTS, index)),
  );
}
