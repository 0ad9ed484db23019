import { pairPicturesByView } from './pair-pictures';

/** Each picture is named after its view; a "photograph" has none. */
function getPairedNames(first: string[], second: string[]): string[] {
  const getPhotos = (speciesId: string) =>
    (speciesId === 'first' ? first : second).map((name) => ({
      id: name,
      view: name === 'photograph' ? undefined : name
    }));
  return pairPicturesByView({ getPhotos }, 'first', 'second').map(
    ({ pictureId, otherPictureId }) => `${pictureId}/${otherPictureId}`
  );
}

const BOLETE_VIEWS = ['habit', 'section', 'pores'];

test('pairs the first two shared views', () => {
  expect(getPairedNames(BOLETE_VIEWS, BOLETE_VIEWS)).toEqual(['habit/habit', 'section/section']);
});

test('skips photographs', () => {
  const names = ['photograph', 'habit'];

  expect(getPairedNames(names, ['photograph', ...names])).toEqual(['habit/habit']);
});

test('skips a view that one species lacks', () => {
  expect(getPairedNames(['habit', 'section'], ['habit', 'underside'])).toEqual(['habit/habit']);
});

test('pairs pores with the underside of a species without pores', () => {
  expect(getPairedNames(BOLETE_VIEWS, ['habit', 'underside'])).toEqual([
    'habit/habit',
    'pores/underside'
  ]);
});
