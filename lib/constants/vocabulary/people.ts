export const PEOPLE_WORDS = {
  me: 'me, myself, i',
  i: 'i',
  mine: 'my, mine',
  but: 'but',
  /** What follows is a place or an object, whatever it is called. */
  placeLeadIn: 'to, in, from, at, the',
  /** Beside one of these a name is a place's: San Juan, Grace Church. */
  placeTitle: 'san, santa, santo, sao, saint, st, lake, mount, mt, port, fort',
  placeNoun: `church, chapel, cathedral, school, academy, orphanage, hospital, clinic, falls, island, beach, bay, park, peak,
    station, street, square, market, house, village, center, centre, museum, hotel, ministries`,
  repaid: 'me, us, me back, us back',
  priceLeadIn: 'for',
  allOfAThing: 'all the, all our, all my, all of, all day, all night',
  intoFund: 'to, into, for, in',
  /** Stands on its own, with no "for". */
  everyone: `everyone, everyone's, everybody, everybody's, every one, whole team, the whole team, our whole team, entire team, the entire team,
    whole group, the whole group, the entire group, entire group, the whole crew, the whole family, whole family, all of us,
    us all, the lot of us, all the team, all team members, all members, full team, the full team`,
  /** Means everyone only after a lead-in, and not in "for the team house". */
  group: 'the team, our team, team, the group, our group, group, the crew, the gang, all, all the group',
  /** Some of the team, without saying who. */
  someOfUs: `everyone else, everybody else, almost everyone, nearly everyone, not everyone, everyone who, everybody who,
    half the team, half of the team, rest of the team, most of the team, part of the team, some of us, the rest of us,
    himself, herself, for his own, for her own`,
  /** Everyone, if there are just that many. */
  pair: 'both of us, us both, the both of us',
  us: 'us',
  owner: 'the, our, my, his, her, their',
  headcountBefore: 'all, the, all the',
  headcountAfter: 'of us',
  ways: 'ways, way',
  onlyMe: `just me, only me, me only, just myself, only myself, just for me, only for me, for me only, for myself, by myself,
    me alone, on my own, just mine, mine only`,
  only: 'just, only',
  except: `except, except for, but, but not, apart from, other than, besides, excluding, minus, without, not, not including,
    bar, save for, not for`,
  /** Means everyone else, even with no "everyone" before it. */
  exceptAlone: 'except, except for, apart from, other than, excluding, not including, but not, without, minus, not for',
  and: 'and, &, plus, and also, and for, and also for',
  /** After a word for splitting, these must be followed by people. */
  splitAmong: 'between, among, amongst, across, by, for',
  split: 'split, shared, share, divided, divide, splitting',
  /** May follow it: "split it evenly between". */
  splitManner: 'it, that, this, evenly, equally, even, equal, up, the bill, the cost, in half, half and half, 50/50',
  for: 'for, just for, only for, between, among',
  with: 'with, together with, along with',
  paid: `paid, payed, pays, pay, is paying, will pay, covered, covers, picked up the tab, picked up the bill, got the bill,
    footed the bill, fronted`,
  /** May stand between a name and its verb. */
  adverb: 'just, also, actually, already, only, then, has, have, had, who, kindly',
  /** Makes a named person the payer, though "I bought" is only filler. */
  bought: `bought, spent, got, booked, treated, treated us, purchased, picked up, put, used, gave, tipped, sent, wired, transferred,
    grabbed, rented, hired`,
  iPaid: `i've paid, i've just paid, i'm paying, my treat`,
  paidBy: 'paid by, payed by, paid for by, covered by, bought by, payer, payer is, payer was',
  by: 'by, was on, is on',
  venue: 'at',
  /** Buys only with a known thing or a price after it: not in "Tom got lost". */
  mayBuy: 'got, put, used, gave',
  /** After a possessive: "Tom's treat". */
  purse: 'treat, shout, money, round, paying, paid',
  ownMoney: `my own money, own money, my money, out of pocket, out of my pocket, out of my own pocket, my own pocket,
    personal money, paid myself, paid it myself, paid personally`,
  fund: `fund, funds, team fund, team funds, group fund, trip fund, mission fund, common fund, shared fund, kitty, team kitty,
    group kitty, team money, group money, common pot, team pot, the pot, the kitty, team budget, team account`,
  fundNoun: 'fund, funds, kitty, pot, purse, account, money',
  personal:
    "personal, personal expense, that's personal, it's personal, as personal, mark it personal, mark it as personal",
  /** Asked about, on a trip that has a fund. */
  misheardFund:
    'from the fun, from the fond, from the find, from fun, out of the fun, by the fun, team fun, the team fun',
  fundLeadIn: 'from, out of, by, with, using, used, on, charge to, charged to, charge it to',
};

/** Names that are not said as they are spelled. */
export const SPOKEN_NAMES = new Map(
  Object.entries({
    sean: 'shawn',
    shaun: 'shawn',
    geoff: 'jeff',
    geoffrey: 'jeffrey',
    niamh: 'neve',
    siobhan: 'shivon',
    aoife: 'eefa',
    eoin: 'owen',
    leigh: 'lee',
    hugh: 'hue',
    gillian: 'jillian',
    joaquin: 'wakeen',
    ximena: 'jimena',
    xavier: 'javier',
    phoebe: 'feebee',
    isla: 'ila',
  }),
);
