import { planIllustrations } from './plan';

function listSlotNames(form: string | undefined, hymenophore: string) {
  const traits = { hymenophore: [hymenophore] };
  const record = { id: 'a', edition: 'full', edibility: 'inedible', traits, morphology: { form } };
  return planIllustrations(record).map(({ remoteKey }) => remoteKey.replace('a-', ''));
}

test.each([
  [undefined, 'pores', ['habit', 'section', 'pores', 'cap-surface', 'stipe-surface', 'habit-2']],
  ['gilled', 'gills', ['habit', 'section', 'underside', 'cap-surface', 'habit-2']],
  ['bracket', 'pores', ['habit', 'section', 'pores', 'cap-surface', 'habit-2']],
  ['coral', 'smooth', ['habit', 'section', 'habit-2']]
])('plans only the views that the form %s can render', (form, hymenophore, expectedNames) => {
  expect(listSlotNames(form, hymenophore)).toEqual(expectedNames);
});
