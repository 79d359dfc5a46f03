import type { KeywordGroups } from './types';

export const OTHER: KeywordGroups = [
  {
    range: 'small',
    words: `tip, tipped, gratuity, baksheesh, service charge, laundry, laundromat, launderette, laundrette, dry cleaning, ironing,
      wash and fold, toilet, restroom, bathroom, wc, loo, shower, locker, luggage storage, bag storage, left luggage, cloakroom,
      coat check, porter, bank fee, bank charge, atm fee, atm charge, cash machine fee, withdrawal fee, cash withdrawal fee,
      cash advance fee, card fee, credit card fee, transfer fee, bank transfer fee, wire fee, wire transfer fee, transaction fee,
      exchange fee, conversion fee, commission, postage, stamps, post office, printing, photocopy, copies,
      passport photos, haircut, hair cut, barber, hairdresser, salon, manicure, pedicure, shoe shine, busker, beggar, alms,
      phone credit, mobile credit, data credit, call credit, airtime, phone top up, mobile top up, mobile recharge, phone load, data,
      mobile data, data plan, data bundle, roaming, wifi, wi-fi, internet, internet cafe, phone bill, phone call`,
  },
  {
    range: 'any',
    words: `visa, tourist visa, entry visa, exit visa, transit visa, e-visa, evisa, visa fee, visa on arrival, visa extension,
      visa application, visa run, visa photos, visa stamp, tourist card, arrival card, id card, business cards, esta, passport,
      work permit, immigration, customs, border fee, exit fee, exit tax, embassy, insurance, donation, donated, offering, tithe,
      charity, love gift, honorarium, sponsorship, church collection, zakat, school fees, tuition, registration fee, translator,
      interpreter, translation, wages, salary, stipend, labor, labour, parking fine, speeding fine, traffic fine, police fine,
      speeding ticket, penalty, bribe, love offering, blessing, benevolence, scholarship, per diem, allowance, notary, lawyer, vet, babysitter, housekeeping, bellboy, shipping, courier, dhl, fedex, doctor, dentist, hospital, medical, vaccine, vaccination,
      covid test, electricity, electricity bill, water bill, utilities, subscription, coworking, phone repair, misc, miscellaneous`,
  },
  { range: 'any', strength: 'general', words: 'atm, bank, clinic, fine' },
  {
    range: 'any',
    strength: 'hint',
    words: 'fee, charge, deposit, bill, booking, reservation, top up, refill, tax, repair, balance',
  },
];
