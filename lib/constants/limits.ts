export const LIMITS = {
  tripName: 60,
  item: 80,
  personName: 40,
  listName: 40,
  placeName: 80,
  note: 2000,
  transcript: 1000,
  wholeDigits: 12,
  spreadDays: 366,
  photosPerExpense: 5,
  peoplePerTrip: 100,
} as const;
