import { START, upTo } from './patterns';

const DONOR = `church, churches, congregation, parish, diocese, pastor, elders, deacons, donors?, sponsors?, supporters?, rotary, club, committee, board,
  foundation, charity, ministry, fellowship, sunday school, youth group, anonymous, fundraiser, bake sale, car wash`;

export const HANDOVER = {
  /** The subject is the giver. */
  giving: `paid, pays, pay, paying, payed, gave, gives, give, giving, given, lent, lends, lend, lending, loaned, loan, handed, hands, sent, sends, transferred, e transferred, wired,
    venmoed, venmo'd, venmo, zelled, paypaled, paypal'd, revoluted, m pesa'd, spotted, fronted, floated, advanced, subbed, slipped, bunged, flicked, shot, pinged, passed, reimbursed, repaid, refunded,
    returned, put, puts, added, contributed, donated, gifted, deposited, (chipped, kicked, pitched, threw, turned, dropped, tossed, chucked, popped, stuck)( in)?, topped up,
    settled( up)?, squared( up)?, (?<=NAME )(?!owes?)[a-z']+(?= me (back , up )?(for the )?SUM), (?<!(the, a, an) )(?!owed, charged, asked, treated, invited, saved, quoted, offered, promised)[a-z']+ed(?= NAME SUM), (?<=NAME [a-z]+ )(?!charged)[a-z]+ed(?= me SUM), coughed up, raised, granted, blessed, supported, sponsored`,
  /** The subject is the receiver. */
  taking: `(was, were, got, been, is, gets) (just )?(reimbursed, repaid, paid, given, advanced, refunded, lent, handed), borrowed, borrow, borrows, borrowing, received, collected, got, gets?, took, drew, withdrew, pulled, grabbed`,
  /** Only ever between people. */
  lending: 'lent, loaned, as a loan, let NAME borrow, borrowed, repaid, reimbursed, spotted me, settled up, squared up',
  back: `paid ${upTo(3)}back, owed me, i (lent, loaned) (him, her)`,
  /** From a shop, this is a refund. */
  gaveBack: `gave me (back SUM, SUM back)$`,
  /** Goes to the fund, though it is not named. */
  toFund: `dues, contributions?, (his, her, their) (trip|team) (fees?, money, payment, deposit)`,
  /** The verb does not tell who paid: "Ben and I settled up", "settled up with Ben, he gave me 40". */
  eitherWay: `(settled, squared, evened) .*(he, she, they, NAME) [a-z']+ (me, us) ${upTo(2)}SUM, and (i, NAME) (settled, squared, evened)`,
  forDay: 'for (.* of )?DAY',
  forFund: 'for FUND',
  paidIn:
    'contributed, (chipped, kicked, pitched, paid, put, handed, turned, threw) (SUM in$, SUM in DAY, in (his , her , their , my , another )?SUM)',
  gift: 'donations?, donated, gifts?, gifted, grant, sponsorship, offering, support, raised',
  donor: DONOR,
  /** Not the team's Grace: "Grace Community Church". */
  namedDonor: 'NAME (community , bible , baptist , methodist , lutheran , presbyterian )?(church, chapel, fellowship)',
  /** A gift that came in, and not one that was made. */
  giftReceived: `(donation, gift, grant, sponsorship, offering, support, check, cheque) ${upTo(4)}from ${upTo(3)}(${DONOR})(?! (shop, store, stall, market, gift shop)),
    (received, got) SUM ${upTo(2)}from ${upTo(2)}(${DONOR})$, raised SUM, (received, got) ${upTo(3)}(donation, grant, sponsorship), received ${upTo(3)}gift, (donation, gift, grant, ${DONOR}) ${upTo(3)}came in,
    ${START}${upTo(4)}(${DONOR}, someone, somebody) (back home , just , has , have , also , kindly )*(donated, gave, sent, wired, contributed, raised, gifted, granted, (brought, pitched, chipped, kicked) in, supported, blessed, sponsored) (us , with , through , over , the team , another , a , an extra , some , more )*(SUM, money)`,
  /** Whether it was given or got is open. */
  mayBeGift: `(donation, grant, sponsorship) ${upTo(3)}from (?!FUND, my own, my pocket, NAME, EVERYONE, us, the team),
    ^(?!(i, we, just, and, also, DAY, NAME, EVERYONE, FUND, the team))[^ ]+ ${upTo(3)}(?<!(i, we, just) )donated (another )?SUM( cash)?$`,
  team: "we, we've, us, (the, our) (team, group, trip, mission)",
  me: "i, me, myself, i've",
  /** After a possessive, these make its owner the giver: "Paul's dues", "Ben's paid me". */
  possessed: '(trip , team )?(dues, contribution, just, paid, given, lent, put, sent)',
  /** From a shop, this is a refund. */
  returned: 'back, refunded, refund, reimbursed, returned, credited',
  toMe: '(gave, sent, paid, handed, venmoed, transferred) me SUM(?!.* (back, refund, off, change, discount))',
  unnamed: 'he, she, they, him, her(?= (SUM, back, $)), them, someone, somebody',
  to: 'to, into, in, in to, onto, towards?, (settled, squared, evened)( up)?( SUM)? with',
  from: 'from, out of, SUM of, off, off of, by',
  /** May stand between a verb and what it governs. */
  between:
    'back, over, up, another, an, a, the, her, his, their, my, our, extra, about, also, just, each, all, both, cash, leftover, remaining, last, more, first, second, final, trip, team, of, in, money, share, other, rest, float, advance, loan, myself, him, them, up, finally',
  ownMoney: 'my own, own money, my pocket, personally',
  each: 'each, apiece, a head, per person, EVERYONE, both, all',
  everyone: 'we (all, each), each of us, every one of us, each person, each member',
  purpose: 'for, towards?, to cover',
};
