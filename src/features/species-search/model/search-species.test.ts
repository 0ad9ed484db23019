import fc from 'fast-check';

import { createTestCatalog } from '../../../../test/support/content-factory';
import {
  countSpeciesByGenus,
  filterSpecies,
  getFirstIndexByLetter,
  searchSpecies,
  sortSpecies,
  suggestNames
} from '.';

function createNamedSpecies(sciName: string, commonNames: object, overrides = {}) {
  return {
    id: sciName,
    sciName,
    genus: sciName.split(' ')[0],
    family: 'Boletaceae',
    synonyms: [],
    commonNames: { en: [], fr: [], it: [], de: [], es: [], ...commonNames },
    summary: { en: [], fr: [] },
    edibility: 'edible',
    fruitingMonths: [9],
    franceRecordCount: 1,
    traits: {},
    ...overrides
  };
}

const catalog = createTestCatalog({
  criteria: [],
  species: [
    createNamedSpecies(
      'Boletus reticulatus',
      { en: ['Summer Cep'], fr: ['Cèpe d’été'], de: ['Sommersteinpilz'] },
      { fruitingMonths: [6], traits: { 'host-tree': ['oak'] } }
    ),
    createNamedSpecies(
      'Boletus edulis',
      { en: ['Cep', 'Penny Bun'], fr: ['Cèpe de Bordeaux'], de: ['Steinpilz'] },
      { traits: { 'host-tree': ['oak', 'spruce'] } }
    ),
    createNamedSpecies(
      'Fistulina hepatica',
      { en: ['Beefsteak Fungus'], fr: ['Langue de bœuf'] },
      { family: 'Fistulinaceae' }
    ),
    createNamedSpecies(
      'Imleria badia',
      { en: ['Bay Bolete'], fr: ['Cèpe des châtaigniers'] },
      { synonyms: ['Boletus badius', 'Boletus badius var. glaber'] }
    ),
    createNamedSpecies(
      'Rubroboletus satanas',
      { en: ['Devil’s Bolete'] },
      { edibility: 'toxic', summary: { en: ['Red pores', 'Stouter than a cep'], fr: [] } }
    )
  ]
});

const searchNames = (query: string, language: 'en' | 'fr' = 'en') =>
  searchSpecies(catalog.species, query, language).map(({ species }) => species.sciName);

describe('searchSpecies', () => {
  test.each([
    ['boeuf', 'Fistulina hepatica'],
    ["cepe d'ete", 'Boletus reticulatus'],
    ['CÈPE D’ÉTÉ ', 'Boletus reticulatus'],
    ['cepe dete', 'Boletus reticulatus'],
    ['bol edu', 'Boletus edulis'],
    ['B. edulis', 'Boletus edulis'],
    ['devils', 'Rubroboletus satanas'],
    ['penny-bun', 'Boletus edulis'],
    ['fistulinaceae', 'Fistulina hepatica']
  ])('finds only one species for %p: %s', (query, expectedName) => {
    expect(searchNames(query, 'fr')).toEqual([expectedName]);
  });

  test('returns a species once, with the synonym that matched', () => {
    expect(searchSpecies(catalog.species, 'Boletus badius', 'en')).toMatchObject([
      { species: { sciName: 'Imleria badia' }, match: { field: 'synonym', text: 'Boletus badius' } }
    ]);
  });

  test('ranks an exact name, then a word of a name, then a foreign name, then the summary', () => {
    expect(searchNames('cep')).toEqual([
      'Boletus edulis',
      'Boletus reticulatus',
      'Imleria badia',
      'Rubroboletus satanas'
    ]);
  });

  test('ranks a match inside a compound name after the exact name', () => {
    expect(searchNames('steinpilz')).toEqual(['Boletus edulis', 'Boletus reticulatus']);
  });

  test('reports the language of a foreign name', () => {
    const [result] = searchSpecies(catalog.species, 'steinpilz', 'en');

    expect(result.match).toMatchObject({ field: 'foreignName', language: 'de' });
  });

  test('combines a name with a word of the summary', () => {
    expect(searchSpecies(catalog.species, 'devil pores', 'en')).toMatchObject([
      { species: { sciName: 'Rubroboletus satanas' }, match: { text: 'Red pores' } }
    ]);
  });

  test.each(['((', '%%', '.*', '[a-z]'])('treats %p as text', (query) => {
    expect(searchNames(query)).toEqual([]);
  });

  test('does not filter on one character', () => {
    fc.assert(
      fc.property(fc.constantFrom(...'aZœ(%é -'), (character) => {
        expect(searchNames(` ${character} `)).toHaveLength(5);
      })
    );
  });

  test('returns no species twice for any query', () => {
    const queries = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[bolecp ]{2,6}$/));
    fc.assert(
      fc.property(queries, (query) => {
        const names = searchNames(query);
        expect(new Set(names).size).toBe(names.length);
      })
    );
  });

  test('finds a species by any prefix of any of its names, in any case', () => {
    const namedSpecies = catalog.species.flatMap(({ sciName, synonyms, commonNames }) =>
      [sciName, ...synonyms, ...Object.values(commonNames).flat()].map((name) => [name, sciName])
    );
    fc.assert(
      fc.property(fc.constantFrom(...namedSpecies), fc.nat(25), ([name, sciName], length) => {
        expect(searchNames(name.slice(0, length).toUpperCase())).toContain(sciName);
      })
    );
  });
});

describe('suggestNames', () => {
  test.each([
    ['boletis edulus', ['Boletus edulis']],
    ['beefstake', ['Beefsteak Fungus']],
    ['zzzzzz', []],
    ['.*', []]
  ])('suggests for %p the names %p', (query, expectedNames) => {
    expect(suggestNames(catalog.species, query, 'en')).toEqual(expectedNames);
  });

  test('suggests a scientific name after the substitution of any one letter', () => {
    fc.assert(
      fc.property(fc.constantFrom(...catalog.species), fc.nat(), ({ sciName }, seed) => {
        const index = seed % sciName.length;
        fc.pre(sciName[index] !== ' ');
        const query = `${sciName.slice(0, index)}q${sciName.slice(index + 1)}`;
        expect(suggestNames(catalog.species, query, 'en')[0]).toBe(sciName);
      })
    );
  });
});

describe('sorting', () => {
  const sortedSpecies = sortSpecies(catalog.species, 'commonName', 'fr');

  test('sorts by common name, and by scientific name where there is none', () => {
    expect(sortedSpecies.map(({ sciName }) => sciName)).toEqual([
      'Boletus reticulatus',
      'Boletus edulis',
      'Imleria badia',
      'Fistulina hepatica',
      'Rubroboletus satanas'
    ]);
  });

  test('maps each initial to its first index', () => {
    const firstIndexByLetter = getFirstIndexByLetter(sortedSpecies, 'commonName', 'fr');

    expect(Object.fromEntries(firstIndexByLetter)).toEqual({ C: 0, L: 3, R: 4 });
  });
});

describe('filters', () => {
  test.each([
    [{ isFavourite: true }, ['Imleria badia']],
    [{ fruitingMonth: 6 }, ['Boletus reticulatus']],
    [{ edibility: 'toxic' }, ['Rubroboletus satanas']],
    [{ genus: 'Fistulina' }, ['Fistulina hepatica']],
    [{ hostTreeId: 'oak', fruitingMonth: 9 }, ['Boletus edulis']]
  ])('%j keeps %p', (filters, expectedNames) => {
    const context = { catalog, favouriteIds: new Set(['Imleria badia']) };

    const speciesList = filterSpecies(catalog.species, filters, context);

    expect(speciesList.map(({ sciName }) => sciName)).toEqual(expectedNames);
  });

  test('counts the species of a genus', () => {
    expect(countSpeciesByGenus(catalog.species)[0]).toEqual({ genus: 'Boletus', speciesCount: 2 });
  });
});

test('ranks a compound name first when it is typed as two words', () => {
  const speciesList = [
    createNamedSpecies('Amanita citrina', { en: ['False Death Cap'] }),
    createNamedSpecies('Amanita phalloides', { en: ['Deathcap'] })
  ];

  const [first] = searchSpecies(speciesList, 'death cap', 'en');

  expect(first.species.id).toBe('Amanita phalloides');
});
