import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatMoney, formatNumber, toTyped } from './format';
import { readAmount, restingAmount } from './readAmount';

test.each([
  ['12.50', '12.5'],
  ['12,50', '12.5'],
  ['2,55', '2.55'],
  ['86,40', '86.4'],
  ['1,659.84', '1659.84'],
  ['1.659,84', '1659.84'],
  ['1 500', '1500'],
  ['1\u202f500,25', '1500.25'],
  ["1'250.50", '1250.5'],
  ['1,23,456', '123456'],
  ['1.234.567', '1234567'],
  ['€12', '12'],
  [' 12 eur ', '12'],
  ['１２', '12'],
  ['١٢٫٥٠', '12.5'],
  ['\u200f١٬٢٣٤٫٥٦', '1234.56'],
  ['١٬٥٠٠', '1500'],
  ['١٫٥٠٠', '1.5'],
  ['۱۲،۵', '12.5'],
  ['€๑,๒๓๔.๕๖', '1234.56'],
  ['१,२३,४५६', '123456'],
  ['30.5+10.75', '41.25'],
  [' 30,5 + 10,75 ', '41.25'],
  ['0.1+0.2+0', '0.3'],
  ['€1.234,50＋５', '1239.5'],
  ['+5', '5'],
  ['.5', '0.5'],
  ['7.', '7'],
  ['999999999999.99', '999999999999.99'],
])('%s reads as %s in any locale', (typed, amount) => {
  expect(readAmount(typed, 'EUR', { mark: '.' })).toEqual({ amount });
  expect(readAmount(typed, 'EUR', { mark: ',' })).toEqual({ amount });
});

test('a form with two readings follows the locale, unless the currency has no decimals', () => {
  expect(readAmount('1.500', 'EUR', { mark: '.' }).amount).toBe('1.5');
  expect(readAmount('1.500', 'EUR', { mark: ',' }).amount).toBe('1500');
  expect(readAmount('1,500', 'EUR', { mark: '.' }).amount).toBe('1500');
  expect(readAmount('50.000', 'VND', { mark: '.' }).amount).toBe('50000');
  expect(readAmount('50,000', 'VND', { mark: ',' }).amount).toBe('50000');
});

test.each([
  ['', 'EUR', 'Enter an amount'],
  ['abc', 'EUR', 'Enter a number'],
  ['1e5', 'EUR', 'Enter a number'],
  ['12 50', 'EUR', 'Enter a number'],
  ['1,2,3', 'EUR', 'Enter a number'],
  ['0,00', 'EUR', 'more than zero'],
  ['-5', 'EUR', 'negative'],
  ['12.3456', 'EUR', '2 decimals at most'],
  ['12.5', 'JPY', 'no decimals'],
  ['١٫٥٠٠', 'JPY', 'no decimals'],
  ['1234.567', 'COP', '2 decimals at most'],
  ['$١٢', 'EUR', 'This amount is in EUR'],
  ['1000000000000', 'EUR', 'too large'],
  ['9'.repeat(100_000), 'EUR', 'too large'],
  ['30+', 'EUR', 'Finish the sum'],
  ['30++1', 'EUR', 'Finish the sum'],
  ['30+-5', 'EUR', 'negative'],
  ['12-50', 'EUR', 'Enter a number'],
  ['0+0', 'EUR', 'more than zero'],
  ['10.5+10.5', 'JPY', 'no decimals'],
  ['5+$3', 'EUR', 'This amount is in EUR'],
  ['999999999999+1', 'EUR', 'too large'],
  ['1+'.repeat(50_000), 'EUR', '50 figures at most'],
  ['$12', 'EUR', 'This amount is in EUR'],
  ['12 usd', 'EUR', 'This amount is in EUR'],
])('refusal %# names its cause', (typed, currency, cause) => {
  expect(readAmount(typed, currency, { mark: '.' }).problem).toContain(cause);
});

test('the digits of every script are read', () => {
  const written = Intl.supportedValuesOf('numberingSystem')
    .map((numberingSystem) => (9876543210).toLocaleString('en', { numberingSystem, useGrouping: false }))
    .filter((text) => /^\p{Nd}+$/u.test(text));
  expect(written.length).toBeGreaterThan(60);
  for (const text of written) expect(readAmount(text, 'EUR')).toEqual({ amount: '9876543210' });
});

test.each(['COP', 'IDR', 'HUF', 'PKR'])('%s may have the cents of a bill, and still reads thousands', (currency) => {
  for (const mark of ['.', ',']) {
    const read = (typed) => readAmount(typed, currency, { mark }).amount;
    expect(['1234.56', '1234,56', '1.234,56', '1,234.56'].map(read)).toEqual(Array(4).fill('1234.56'));
    expect(['50.000', '50,000'].map(read)).toEqual(['50000', '50000']);
  }
});

test.each([
  ['1500000', 'VND', '1,500,000'],
  ['50.000+25.000', 'VND', '75,000'],
  ['1234,5', 'EUR', '1,234.50'],
  ['30.5+10.75', 'EUR', '41.25'],
  ['0.5+0.625', 'KWD', '1.125'],
  ['12,5', 'EUR', '12,5'],
  ['1500+', 'EUR', '1500+'],
])('%s %s rests as %s, which reads the same', (typed, currency, resting) => {
  expect(restingAmount(typed, currency)).toBe(resting);
  expect(readAmount(resting, currency)).toEqual(readAmount(typed, currency));
});

test('what the app writes reads back exactly', () => {
  fc.assert(
    fc.property(fc.bigInt(1n, 10n ** 15n - 1n), fc.constantFrom('.', ','), (fils, mark) => {
      const amount = `${fils / 1000n}.${String(fils % 1000n).padStart(3, '0')}`.replace(/\.?0*$/, '');
      expect(readAmount(toTyped(amount, mark), 'KWD', { mark }).amount).toBe(amount);
      expect(readAmount(formatNumber(amount, 3, mark), 'KWD', { mark }).amount).toBe(amount);
    }),
  );
});

test.each([
  ['15', 'EUR', 'EUR', '€15.00'],
  ['1500', 'JPY', 'EUR', '¥1,500'],
  ['84292.15', 'KRW', 'KRW', '₩84,292'],
  ['1234.5', 'COP', 'USD', '1,234.50\u00a0COP'],
  ['50000', 'COP', 'USD', '50,000\u00a0COP'],
  ['20', 'USD', 'EUR', '20.00\u00a0USD'],
  ['20', 'USD', 'USD', '$20.00'],
  ['-10', 'EUR', 'EUR', '−€10.00'],
  ['-0.001', 'EUR', 'EUR', '€0.00'],
  ['1.235', 'KWD', 'KWD', '1.235\u00a0KWD'],
  ['12345678901234567.89', 'EUR', 'EUR', '€12,345,678,901,234,567.89'],
])('%s %s on a %s trip shows as %s', (amount, currency, home, shown) => {
  expect(formatMoney(amount, currency, home)).toBe(shown);
});
