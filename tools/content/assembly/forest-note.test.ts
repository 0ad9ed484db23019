import { assembleForestNote } from './forest-note';

function createRecord({
  hosts = ['beech', 'larch', 'birch', 'alder'],
  region,
  franceRecordCount = 500,
  text = 'In woods.'
}) {
  return {
    traits: { 'host-tree': hosts, region },
    franceRecordCount,
    description: { en: text, fr: text }
  };
}

test('names each stand of the hosts once, most typical first', () => {
  expect(assembleForestNote(createRecord({}))?.en).toBe(
    'Suitable habitat: beech, mixed broadleaf. Based on its hosts, not on finds.'
  );
});

test('includes a widespread species that also grows in the lowlands', () => {
  expect(
    assembleForestNote(
      createRecord({ region: ['mediterranean', 'lowland'], franceRecordCount: 891 })
    )
  ).toBeDefined();
});

test.each([
  ['rare', { franceRecordCount: 99 }],
  ['grassland', { hosts: ['grassland', 'oak'] }],
  ['mainly Mediterranean', { region: ['mediterranean', 'lowland'] }],
  ['mountain', { region: ['mountain-or-north'], franceRecordCount: 5000 }],
  ['gilled mountain', { text: 'It grows mainly in the mountains.' }]
])('gives no note to a %s species', (_kind, fields) => {
  expect(assembleForestNote(createRecord(fields))).toBeUndefined();
});
