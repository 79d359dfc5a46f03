export const EXAMPLE_SENTENCES = {
  plain: 'Gelato 4 euros cash',
  backDated: 'Tuk-tuk 150 baht cash yesterday',
  shared: 'Guesthouse 90 dollars card for everyone',
  correction: 'make that 16',
  question: 'how much today',
};

/** Everything that the talk button does, by example. Those `forTeams` show on a trip with people, with one of their names. */
export const PHRASE_BOOK = [
  {
    title: 'Log an expense',
    sentences: [
      'lunch 15 euros card',
      'taxi 12 cash and museum 20 card',
      'hotel for five nights 400 euros card last Monday',
    ],
  },
  { title: 'Share it', forTeams: true, sentences: ['dinner 80 card for everyone', 'taxi 20 cash, Ana paid'] },
  {
    title: 'Correct it',
    sentences: ['make that 16', 'actually that was cash', 'change the taxi to 14 euros', 'delete the taxi'],
  },
  { title: 'Get cash', sentences: ['took out 30,000 yen, fee 220', 'changed 200 dollars for 1,500 quetzales'] },
  { title: 'Get money back', sentences: ['returned the jacket, 80 euros back on the card'] },
  {
    title: 'Hand money over',
    forTeams: true,
    sentences: ['Ana paid me back 20', 'everyone put 100 in the fund', 'the church gave us 500 dollars'],
  },
  { title: 'Set a budget', sentences: ['set the food budget to 300'] },
  {
    title: 'Ask',
    sentences: [
      'how much today',
      'what’s left for food',
      'how much cash do I have',
      'what’s 3,000 yen in dollars',
      'find the ramen',
    ],
  },
  { title: 'Ask about the team', forTeams: true, sentences: ['what does Ana owe', 'how much is in the fund'] },
];
