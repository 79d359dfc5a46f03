import type { KeywordGroups } from './types';

export const LODGING: KeywordGroups = [
  {
    range: 'bed',
    words: `hostel, hostal, dorm, dormitory, bunk, bunk bed, dorm bed, backpackers, guesthouse, guest house, homestay, home stay,
      host family, farm stay, farmstay, temple stay, room, capsule, albergue, refugio, hut, mountain hut, campsite, camp site,
      campground, camping, caravan park, rv park, holiday park, tent pitch, yurt, ger, ger camp, bungalow, losmen, hospedaje,
      casa particular, minshuku, mission house, ymca, hostelworld`,
  },
  {
    range: 'stay',
    words: `lodging, accommodation, accomodation, housing, hotel, motel, inn, resort, lodge, ecolodge, bed and breakfast, b&b, b and b, bnb,
      airbnb, air bnb, air b&b, air b and b, vrbo, booking.com, agoda, apartment, aparthotel, condo, villa, cabin, chalet, cottage,
      suite, ryokan, hanok, riad, pousada, posada, pension, parador, agriturismo, gite, houseboat, glamping, rent, house rental,
      beach house, holiday home, room and board, retreat center, retreat centre, hilton, marriott, hyatt, sheraton, westin,
      radisson, ibis, novotel, mercure, holiday inn, best western, premier inn, travelodge, ramada, hampton inn, motel 6,
      motel six, motel one, super 8, four seasons, ritz, intercontinental, oyo, selina`,
  },
  {
    range: 'any',
    words: `city tax, tourist tax, hotel tax, resort fee, late checkout, late check out, early check in, extra bed, extra night,
      room upgrade, key card`,
  },
  { range: 'any', strength: 'general', words: 'stay, stayed, night, overnight, bed, camp, flat' },
];
