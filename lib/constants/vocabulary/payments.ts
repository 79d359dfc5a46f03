import type { Phrases } from './grammar';

/** Everyday words for the seeded methods, by id. The user's own names and aliases come first. */
export const PAYMENT_WORDS: Record<string, Phrases> = {
  cash: 'in coins, with coins, in notes, in bills, banknotes, with change, loose change, cash money, petty cash, by hand',
  card: `credit card, debit card, creditcard, bank card, visa, visa card, mastercard, master card, amex, american express,
    maestro, discover card, diners club, unionpay, union pay, jcb, apple pay, applepay, google pay, googlepay, gpay, g pay,
    samsung pay, apple wallet, google wallet, contactless, contact less, tap, tapped, tap to pay, tap and go, swiped,
    chip and pin, eftpos, paywave, check card, on plastic, with plastic, cc`,
  transfer: `wire, wired, wire transfer, bank transfer, bank wire, transferred, money transfer, online transfer, e-transfer,
    etransfer, bank deposit, direct deposit, online banking, internet banking, net banking, by bank, sepa, iban, ach, eft,
    bacs, neft, account transfer`,
};

/** Ways to pay that are none of the seeded methods for certain, by the likeliest. They are asked for. */
export const OTHER_PAYMENT_WORDS: Record<string, Phrases> = {
  cash: 'cache, cashed, kash',
  card: `revolut, monzo, n26, by phone, with my phone, with phone, on my phone, with my watch, apple watch, paid online,
    in the app, on the app, through the app, by cart, with cart, credit cart, by car, with points, with miles`,
  transfer: `paypal, pay pal, venmo, venmoed, zelle, cash app, cashapp, wise, transferwise, western union, moneygram, m-pesa,
    mpesa, mobile money, airtel money, orange money, gcash, g cash, paymaya, alipay, ali pay, wechat, wechat pay, paytm,
    phonepe, upi, pix, promptpay, paynow, paypay, kakao pay, kakaopay, naver pay, line pay, grabpay, grab pay, gopay,
    mercado pago, yape, nequi, bizum, swish, twint, blik, vipps, mobilepay, interac, qr, qr code, cheque, by check,
    direct debit, bitcoin, crypto`,
};

export const PAYMENT_GRAMMAR = {
  /** Also things that one buys. */
  alsoItems: 'card, credit, visa, transfer, wire, tap, cc, wise',
  /** More often the item than the method, when said before the price. */
  mostlyItems: 'transfer, wire, tap, cc, wise',
  /** The item when it opens the sentence. */
  opensAsItem: 'visa',
  leadIn: 'by, with, in, via, using, used, use, paid, pay, payed, paying, through, charged to, to, payment, method',
  owner: 'my, our, the, a, his, her',
  indefinite: 'a, an',
  spentOn: 'on',
  route: 'to, from',
  /** Before one of the user's own words, these give it its ordinary meaning, unless they end an `account` phrase. */
  placeOrParty: 'to, from, for, at, in, of, near, outside, after, before, during, into, among, between',
  account: 'charged to, charge to, charge it to, billed to, paid from, pay from, paid out of, out of',
  objectOf: 'for, bought, buy, got, including, includes, free, top up, topped up, loaded, reloaded, recharged',
  /** Says which card, and is no part of the item. */
  cardKind: `church, team, company, work, business, corporate, personal, ministry, mission, joint, own, other, new, chase,
    sapphire, capital one, citi, barclays, hsbc, starling, schwab, prepaid, forex, platinum, gold, blue, black`,
  cardLeadIn: 'on, with, by, using, used, via, paid, charged to',
  trailer: 'payment',
  /** Before the price: "a transfer of 300". */
  sumOf: 'of',
  refusal: 'no, without, out of, ran out of, low on, short of, short on, forgot, lost, declined, rejected, refused',
  failure: `declined, was declined, got declined, failed, didn't work, not working, not accepted, machine, machine was broken, machine was down, was rejected,
    doesn't work, won't work, wouldn't work, wasn't working, wasn't accepted, bounced`,
};
