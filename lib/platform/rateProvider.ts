export type RateProvider = object;

export const rateProvider: RateProvider = {};
