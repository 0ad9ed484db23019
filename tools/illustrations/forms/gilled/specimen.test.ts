import fc from 'fast-check';
import { createRandom } from '../../core/math';
import { gilledMorphologySchema } from '../../morphology/gilled';
import { createHalfBody } from './body';
import { createTroop } from './layouts';
import { createModel } from './model';

const { cap, hymenophore, stipe } = gilledMorphologySchema.shape;
const stipeFields = stipe.unwrap().shape;
const colors = fc.constant(['#a87848']);

const modelArbitrary = fc
  .record({
    form: fc.constant('gilled'),
    cap: fc.record({
      shape: fc.constantFrom(...cap.shape.shape.options.filter((shape) => shape !== 'fan')),
      diameter: fc.integer({ min: 1, max: 30 }),
      colors
    }),
    hymenophore: fc.record({
      color: fc.constant('#f0ece0'),
      attachment: fc.constantFrom(...hymenophore.shape.attachment.options)
    }),
    stipe: fc.record({
      height: fc.integer({ min: 1, max: 25 }),
      width: fc.constantFrom(0.05, 0.5, 2, 5),
      shape: fc.constantFrom(...stipeFields.shape.unwrap().options),
      ring: fc.constantFrom(undefined, ...stipeFields.ring.unwrap().options),
      volva: fc.constantFrom(undefined, ...stipeFields.volva.unwrap().options),
      colors
    })
  })
  .map((record) => createModel(gilledMorphologySchema.parse(record), {}));

const placeTroop = (model: ReturnType<typeof createModel>) =>
  createTroop(model, (x, z) => [x, 0, z], true, createRandom('troop'));

test('a troop has at least three specimens, whatever the proportions', () => {
  fc.assert(
    fc.property(modelArbitrary, (model) => placeTroop(model).length >= 3),
    { numRuns: 6 }
  );
});

test('every vertex of a sectioned specimen is finite', () => {
  fc.assert(
    fc.property(modelArbitrary, (model) =>
      createHalfBody(placeTroop(model)[0], 1).every(({ positions }) =>
        positions.every(Number.isFinite)
      )
    ),
    { numRuns: 4 }
  );
});
