import { countOpenMisses, getBestScore } from './quiz-result';

test('keeps the best score when a later round scores lower', () => {
  const results = [
    { level: 1, score: 7 },
    { level: 1, score: 6 },
    { level: 2, score: 9 }
  ];

  expect(getBestScore(results, 1)).toBe(7);
});

test('cancels one miss for each later right answer', () => {
  const miss = { correctSpeciesIds: [], missedSpeciesIds: ['a'] };
  const hit = { correctSpeciesIds: ['a'], missedSpeciesIds: [] };

  expect(countOpenMisses([hit, hit, miss, miss, hit]).get('a')).toBe(1);
});
