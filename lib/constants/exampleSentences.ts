export const EXAMPLE_SENTENCES = {
  plain: 'Gelato 4 euros cash',
  backDated: 'Tuk-tuk 150 baht cash yesterday',
  shared: 'Guesthouse 90 dollars card for everyone',
};
