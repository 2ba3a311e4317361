import {getDistanceKm} from '../../domain/rules/geo';
import {getGazetteer} from '../../server/places/gazetteer';
import {listNeighbourhoods} from '../../server/places/majorCities';
import {listTowns} from '../../server/places/towns';
import {findNearestPlace} from '../../server/places/placeList';

const {searchPlaces} = getGazetteer();

function listTopNames(query: string, count: number) {
  return searchPlaces(query)
    .slice(0, count)
    .map(place => place.name);
}

describe.each<[string, Record<string, string>]>([
  [
    'any case and spacing',
    {
      '  MUMBAI ': 'Mumbai',
      'indira nagar': 'Indiranagar',
      'T. Nagar': 'T Nagar',
      'j.p. nagar': 'JP Nagar',
      'santa cruz': 'Santacruz',
    },
  ],
  [
    'part of a name',
    {
      kora: 'Koramangala',
      hyder: 'Hyderabad',
      thiruvanan: 'Thiruvananthapuram',
      'kora bang': 'Koramangala',
      saudagar: 'Pimple Saudagar',
    },
  ],
  [
    'an old name',
    {
      Bombay: 'Mumbai',
      Bangalore: 'Bengaluru',
      Gurgaon: 'Gurugram',
      Allahabad: 'Prayagraj',
      Pondicherry: 'Puducherry',
      Benares: 'Varanasi',
      Mangalore: 'Mangaluru',
      Alleppey: 'Alappuzha',
      Vizag: 'Visakhapatnam',
    },
  ],
  [
    'an Indian script',
    {
      मुंबई: 'Mumbai',
      कोरमंगला: 'Koramangala',
      गुरुग्राम: 'Gurugram',
      'लाजपत नगर': 'Lajpat Nagar',
      ठाणे: 'Thane',
      ग़ाज़ियाबाद: 'Ghaziabad',
      कोथरूड: 'Kothrud',
      சென்னை: 'Chennai',
      കൊച്ചി: 'Kochi',
    },
  ],
  [
    'a misspelling',
    {
      Banglore: 'Bengaluru',
      Mumabi: 'Mumbai',
      Dehli: 'Delhi',
      Ahemdabad: 'Ahmedabad',
      Kormangla: 'Koramangala',
      Marathalli: 'Marathahalli',
      Coimbatur: 'Coimbatore',
      Velacheri: 'Velachery',
    },
  ],
  [
    'a street address',
    {
      '12, 5th Block, Koramangala, Bangalore 560095': 'Koramangala',
      'Plot 42, Road No. 36, Jubilee Hills, Hyderabad, Telangana 500033, India':
        'Jubilee Hills',
      'Off New Link Rd, opp. Infinity Mall, Andheri West, Mumbai-400053':
        'Andheri West',
      'B-7/2, Pocket 3, Vasant Kunj, New Delhi 110070': 'Vasant Kunj',
      'NH 66 Bypass, Edapally, Cochin, Kerala 682024': 'Edappally',
      'Sector 62, Noida, Delhi NCR': 'Noida',
      'Scheme 54, AB Road, Indore, Madhya Pradesh 452010': 'Indore',
    },
  ],
  [
    'an address that mentions another place',
    {
      'Mysore Road, Bengaluru': 'Bengaluru',
      'MG Road, Kochi': 'Kochi',
      'Civil Lines, Jaipur': 'Jaipur',
      'Tirupati Apartments, Pune': 'Pune',
      'Mumbai-Bangalore Highway, Baner, Pune 411045': 'Baner',
      'Model Town, Ludhiana, Punjab': 'Ludhiana',
    },
  ],
])('a query with %s', (_kind, expectedNames) => {
  test.each(Object.entries(expectedNames))('%s finds %s', (query, expected) => {
    expect(listTopNames(query, 1)).toEqual([expected]);
  });
});

test('every neighbourhood is found first inside a generated address', () => {
  const unmatchedPlaces = listNeighbourhoods().filter(
    ({name, city, state}) =>
      listTopNames(
        `Flat 4B, Green View, 2nd Cross, ${name}, ${city}, ${state} 400001`,
        1,
      )[0] !== name,
  );
  expect(unmatchedPlaces.map(place => place.name)).toEqual([]);
});

test('every large city is in the top three when its middle letter is missing', () => {
  const unmatchedPlaces = listTowns()
    .filter(town => town.population > 500_000 && town.name.length >= 6)
    .map(town => town.name)
    .filter(name => {
      const index = Math.floor(name.length / 2);
      return !listTopNames(
        name.slice(0, index) + name.slice(index + 1),
        3,
      ).includes(name);
    });
  expect(unmatchedPlaces).toEqual([]);
});

test('every neighbourhood lies within 30 km of its city', () => {
  const outliers = listNeighbourhoods().filter(
    place => getDistanceKm(place, searchPlaces(place.city)[0]!) > 30,
  );
  expect(outliers).toEqual([]);
});

test('towns that share a name are distinguished by their state', () => {
  expect(listTopNames('aurangabad', 2)).toEqual([
    'Aurangabad',
    'Aurangabad (Bihar)',
  ]);
  expect(listTopNames('aurangabad bihar', 1)).toEqual(['Aurangabad (Bihar)']);
});

test.each(['zzzzqq', '560095', '"*%_', '⚽'])('%s finds nothing', query => {
  expect(searchPlaces(query)).toEqual([]);
});

test('a position in a city is labelled with its neighbourhood, not a census village', () => {
  expect(findNearestPlace({lat: 28.596, lng: 77.302}).name).toBe('Mayur Vihar');
});
