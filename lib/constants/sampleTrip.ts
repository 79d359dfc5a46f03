export const SAMPLE_PEOPLE = ['Ana', 'Ben', 'Chloe', 'David'];

export const SAMPLE_BUDGETS = { food: '100', transport: '250', lodging: '400', shopping: '150' };

const PLACES = {
  airport: { placeName: 'La Aurora airport', lat: 14.5833, lng: -90.5275 },
  antigua: { placeName: 'Antigua', lat: 14.5573, lng: -90.7332 },
  chimaltenango: { placeName: 'Chimaltenango', lat: 14.6611, lng: -90.8194 },
  tecpan: { placeName: 'Tecpán', lat: 14.7623, lng: -90.9947 },
  panajachel: { placeName: 'Panajachel', lat: 14.7404, lng: -91.1586 },
  santiago: { placeName: 'Santiago Atitlán', lat: 14.6386, lng: -91.2289 },
};

/** Quetzales are cash from the fund. Dollars go on the first person's card. */
export const SAMPLE_EXPENSES = [
  {
    daysAgo: 3,
    time: '13:10',
    item: 'Airport shuttle',
    amount: '600',
    currency: 'GTQ',
    categoryId: 'transport',
    ...PLACES.airport,
  },
  {
    daysAgo: 3,
    time: '16:30',
    item: 'Guesthouse, 2 nights',
    amount: '248',
    currency: 'USD',
    categoryId: 'lodging',
    ...PLACES.antigua,
  },
  {
    daysAgo: 2,
    time: '09:45',
    item: 'Paint and brushes',
    amount: '735.5',
    currency: 'GTQ',
    categoryId: 'shopping',
    ...PLACES.chimaltenango,
  },
  {
    daysAgo: 2,
    time: '12:40',
    item: 'Lunch on the road',
    amount: '380',
    currency: 'GTQ',
    categoryId: 'food',
    ...PLACES.tecpan,
  },
  {
    daysAgo: 1,
    time: '10:15',
    item: 'Boat across the lake',
    amount: '200',
    currency: 'GTQ',
    categoryId: 'transport',
    ...PLACES.panajachel,
  },
  {
    daysAgo: 1,
    time: '19:00',
    item: 'Team dinner',
    amount: '520',
    currency: 'GTQ',
    categoryId: 'food',
    ...PLACES.santiago,
  },
];
