import { createRandom } from '../../core/math';
import { createLatticeEdges } from './lattice';

test('gives a sphere of 20 cells the 54 edges of a closed trivalent lattice', () => {
  expect(createLatticeEdges(20, createRandom('lattice'))).toHaveLength(54);
});
