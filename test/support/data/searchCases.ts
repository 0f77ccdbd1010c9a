/** Records by name, and queries with the names of their results, which every search must give. */
export const SEARCH_RECORDS = {
  canal: {
    street: '52 Canal St',
    postalCode: '05602-1234',
    contactName: 'José Muñoz',
    contactPhone: '8025550142',
    secondContactName: 'Pat O’Tarrel',
    secondContactPhone: '6035550199',
  },
  apt2: { street: '66 Prospect Street', unit: 'Apt 2', contactName: 'Ana Cañizal' },
  apt21: { street: '66 Prospect St #21', contactName: 'Lee Van Dorrel' },
  apt3b: { street: '66 Prospect St', unit: 'Unit 3-B', contactName: 'Łukasz McKay' },
  oak12: { street: '12 Oak Ave', contactName: 'Daniel Moore' },
  oak112: { street: '112 Oak Ave', contactName: 'Eva DeLaCruz' },
  oak120: { street: '120 Oak Ave Apt 12' },
  north: { street: '802 N Main St' },
  south: { street: '802 South Main Street' },
  fifth: { street: '7 Fifth Ave' },
  saint: { street: '9A St. John’s Rd' },
  king: { street: '40 Martin Luther King Jr Blvd' },
};

type RecordName = keyof typeof SEARCH_RECORDS;

const QUERIES_BY_RESULT: [RecordName[], string[]][] = [
  [['canal'], ['Munoz', 'MUÑ', 'jose  munoz', '52 Canal Street', '52 canal stre', 'canal, 52']],
  [['canal'], ["O'Tarrel", 'OTarrel', 'O Tarrel', 'Tarrel', '05602', '05602-1234']],
  [['canal'], ['(802) 555-0142', '+1 802.555.0142 x11', '555-01 munoz', '0142', '603555']],
  [['canal'], ['52 Canal Street, Montpelier, VT 05602']],
  [['apt2'], ['Canizal', '#2', '66 Prospect St unit 2', 'prospect apt #02', '66 Prospect St Ana']],
  [['apt21'], ['VanDorrel', 'van dor', 'Apt 21']],
  [['apt3b'], ['#3B', 'prospect 3b', 'Mc Kay', 'Lukasz']],
  [
    ['apt2', 'apt21', 'apt3b'],
    ['66 Prospect St', '66 prospect apt', 'pros'],
  ],
  [['oak12'], ['12 Oak', '12 o', 'Moore Daniel']],
  [
    ['oak12', 'oak120'],
    ['12', 'oak 12'],
  ],
  [['oak112'], ['112 Oak Avenue', 'De La Cruz']],
  [['north'], ['802 North Main', 'N Main St']],
  [['south'], ['802 S Main', 's. main st']],
  [['north', 'south'], ['802']],
  [['fifth'], ['5th Ave', '7 fif']],
  [['saint'], ['Saint Johns Road', "9 st john's", '9-A St John']],
  [['king'], ['40 MLK Blvd', 'luther king']],
  [[], ['Elm', '2 Oak', '52 Oak', '%', "_'\\", '5602 Canal']],
];

export const SEARCH_CASES = QUERIES_BY_RESULT.flatMap(([expectedNames, queries]) =>
  queries.map(query => ({ query, expectedNames })),
);
