import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { findChangedPhrases, findLeakedDetails, readCases } from '../test/labelled-cases';
import { findContactDetails, maskContactDetails } from './index';

const examples = readCases(new URL('../test-data/examples.jsonl', import.meta.url));

describe('findContactDetails', () => {
  test('returns each category in text order', () => {
    expect(findContactDetails('14 Smith St, 0491 570 006, jo@example.com')).toEqual([
      { category: 'address', start: 0, end: 11 },
      { category: 'phone', start: 13, end: 25 },
      { category: 'email', start: 27, end: 41 },
    ]);
  });

  test('counts offsets in UTF-16 code units', () => {
    expect(findContactDetails('😊 𝟎𝟒𝟗𝟏𝟓𝟕𝟎𝟎𝟎𝟔 ok')).toEqual([{ category: 'phone', start: 3, end: 23 }]);
  });

  test('returns one detail for an email address that contains a phone number', () => {
    expect(findContactDetails('0491570006@example.com')).toEqual([{ category: 'email', start: 0, end: 22 }]);
  });

  test('returns no details for empty text', () => {
    expect(findContactDetails('')).toEqual([]);
  });
});

describe('phone numbers', () => {
  test.each([
    '(02) 5550 7712',
    '+44 (0)113 496 0725',
    '(555) 555-5555',
    '+33 1 99 00 12 34',
    '+63 917 555 0123',
    '0027 82 555 0147',
    '049 157 311 8',
    '312-555-0147 ext. 12',
    '0-4-9-1-5-7-8-8-8-8',
    'six one seven, triple five, oh one eight two',
    'oh four ninety one, fifty seven, forty six, thirty two',
    'zerofournineonefivesevenfivetwofivefour',
    'O4 9I 57O I56',
    '९८७६५ ०४३२१',
    '0491\u200b570\u200b006',
    '0491 (pause) 578 (pause) 957',
  ])('masks %s', (phoneNumber) => {
    expect(maskContactDetails(`hello ${phoneNumber} thanks`)).toBe('hello [hidden] thanks');
  });

  test('masks a local number after a cue', () => {
    expect(maskContactDetails('ring me on 55504471')).toBe('ring me on [hidden]');
  });

  test.each([
    ['just in case', '3125550147'],
    ['for your reference', '3125550147'],
    ['for prices', '4165550172'],
    ['to order', '0491570006'],
    ['Booking:', '07700900123'],
    ["i'm a student", '0491570006'],
    ['my whatsapp id is', '98765 04321'],
  ])('masks a number after "%s", which is not a label', (textBefore, phoneNumber) => {
    expect(maskContactDetails(`${textBefore} ${phoneNumber}`)).toBe(`${textBefore} [hidden]`);
  });

  test('masks adjacent numbers separately', () => {
    expect(maskContactDetails('0491 571 266 0491 571 491')).toBe('[hidden] [hidden]');
  });

  test('preserves a count next to a number', () => {
    expect(maskContactDetails('im 17 0491 579 455 2 rings')).toBe('im 17 [hidden] 2 rings');
  });

  test.each([
    'order number 4029183756 has not shipped',
    'booking number 0429183756 was cancelled',
    'my account 4029183756 is locked',
    'the video has 7350912846 views',
    'seen you in 2016 2018 2019',
    'can we call on 12 03 2027',
    'my reps went 8 8 7 6 6 5 5 4 4 3',
    'budget 800-2500',
    'back nine 5 4 4 3 6 4 5 3 4',
    'rolled 6 2 4 1 6 3 5 2 2 4',
  ])('preserves "%s"', (text) => {
    expect(maskContactDetails(text)).toBe(text);
  });
});

describe('email addresses', () => {
  test.each([
    "siobhan.o'rourke+fan@example.ie",
    'ami(dot)sato(at)example(dot)jp',
    'maren dash lee at example dot org',
    'anushka.rele at the rate gmail dot com',
    'b r y n n 4 2 @ g m a i l . c o m',
    'harkin＠example．com',
    'zadie_k@gmail',
    'liam(a)btinternet.com',
    'corvin at live.com.au',
  ])('masks %s', (emailAddress) => {
    expect(maskContactDetails(`hello ${emailAddress} thanks`)).toBe('hello [hidden] thanks');
  });

  test('masks a username that follows its provider', () => {
    expect(maskContactDetails('my gmail is corvin.ashby')).toBe('my gmail is [hidden]');
  });

  test('masks a username that precedes its provider', () => {
    expect(maskContactDetails('corvin.ashby is my gmail')).toBe('[hidden] is my gmail');
  });

  test('preserves a sentence that follows ".com" without a space', () => {
    expect(maskContactDetails('jo@example.com.Thanks')).toBe('[hidden].Thanks');
  });

  test('preserves a word that an ellipsis joins to the address', () => {
    expect(maskContactDetails('ok so...jo@example.com')).toBe('ok so...[hidden]');
  });

  test.each([
    'i interned at yahoo',
    'my gmail is full',
    'i need a coach at some point in june',
    'dinner at six on the dot so hurry',
    'follow @mia.makes.art',
    'shop at example.com',
  ])('preserves "%s"', (text) => {
    expect(maskContactDetails(text)).toBe(text);
  });
});

describe('postal addresses', () => {
  test.each([
    'Level 3, 88 Collier Street, Melbourne VIC 3000',
    '350 W 57th St Apt 12F',
    '9 Corella Way\nBaldivis WA 6171',
    'forty two wattle street',
    'carrick street number nine',
    'GPO Box 2291',
    '742 evergreen tce',
    '14 wattle st fitzroy 3065',
    'po box 441 dubbo',
    'p.o. box 863 mudgee nsw',
    '12a kowhai crescent, papakura',
    'Lot 7 Old Coach Road, Mudgee',
    'RMB 2045 Shepparton',
    '147 Waipapa Road, RD 2, Kerikeri',
    'HG2 7QX',
    'Flat 302, Sai Krupa Apartments, Shivaji Nagar, Pune 411005',
    'B-204, Sector 62',
    '304, Shanti Apartments, Linking Road',
    'corner of High St and Union Rd',
  ])('masks %j', (address) => {
    expect(maskContactDetails(`hello! ${address} thanks`)).toBe('hello! [hidden] thanks');
  });

  test.each([
    'blue door',
    'pizza provided',
    'sometime',
    'Saturday from 2',
    'Come say hi',
    'march 2027',
    'roughly 1500 metres away',
  ])('preserves "%s" after an address, which is not a town', (textAfter) => {
    expect(maskContactDetails(`14 Wattle St, ${textAfter}`)).toBe(`[hidden], ${textAfter}`);
  });

  test('masks a well-known address after a location cue', () => {
    expect(maskContactDetails('i live at 21 Jump Street')).toBe('i live at [hidden]');
  });

  test.each([
    'gate 12 aisle 40 row cc',
    'took a 3 day road trip',
    'we have 2 tennis court bookings',
    'i coach 15 young road riders',
    'saw 3 Linkin Park shows',
    'got the m2 1tb macbook',
    'i live in sydney nsw',
  ])('preserves "%s"', (text) => {
    expect(maskContactDetails(text)).toBe(text);
  });
});

describe('display names and handles', () => {
  test.each([
    ['call_0491570006', 'phone'],
    ['jess0491570156', 'phone'],
    ['jess_at_gmail_dot_com', 'email'],
    ['14_harlow_road', 'address'],
  ])('finds a detail in %s', (name, category) => {
    expect(findContactDetails(name)).toMatchObject([{ category }]);
  });

  test.each([
    "Sarah O'Neill",
    'Anne-Marie St Clair',
    'प्रिया',
    'dj_marco_1994',
    'user20481734',
    'matt_at_home',
    '2fast2furious',
  ])('finds no detail in %s', (name) => {
    expect(findContactDetails(name)).toEqual([]);
  });
});

describe('labelled examples', () => {
  test('masks every sensitive substring', () => {
    expect(examples.flatMap(findLeakedDetails)).toEqual([]);
  });

  test('preserves clean messages and the words around each detail', () => {
    expect(examples.flatMap(findChangedPhrases)).toEqual([]);
  });
});

describe('properties', () => {
  const fragment = fc.oneof(
    fc.constantFrom(...examples.flatMap(({ sensitive }) => sensitive)),
    fc.constantFrom(...examples.flatMap(({ text }) => text.split(' '))),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  const message = fc
    .tuple(fc.array(fragment), fc.constantFrom('', ' ', ', ', '\n'))
    .map(([fragments, separator]) => fragments.join(separator));
  const parameters = { seed: 1, numRuns: 1000 };

  test('masking is idempotent', () => {
    const property = fc.property(message, (text) => {
      const maskedText = maskContactDetails(text);

      expect(maskContactDetails(maskedText)).toBe(maskedText);
    });

    fc.assert(property, parameters);
  });

  test('offsets ascend and stay within the text', () => {
    const property = fc.property(message, (text) => {
      const offsets = [0, ...findContactDetails(text).flatMap(({ start, end }) => [start, end]), text.length];

      expect(offsets).toEqual(offsets.toSorted((left, right) => left - right));
    });

    fc.assert(property, parameters);
  });
});
