import { renderIllustration } from './render-illustration';
import { PLAIN_BOLETE } from './test-support/bolete';

const record = { id: 'species', morphology: PLAIN_BOLETE, traits: {} };

async function renderPixels(variant: number): Promise<Buffer> {
  return (await renderIllustration({ record, view: 'pores', width: 32, variant })).pixels;
}

test('renders equal pixels for equal options', async () => {
  expect(await renderPixels(0)).toEqual(await renderPixels(0));
});

test('renders other pixels for another variant', async () => {
  expect(await renderPixels(1)).not.toEqual(await renderPixels(0));
});
