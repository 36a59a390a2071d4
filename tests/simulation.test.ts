import { simulateListeners } from '../scripts/simulation/listener';

test('simulated listeners have at most 0.5% of plays invented and 1% missed', async () => {
  const seeds = Array.from({ length: 20 }, (_, index) => 9000 + index);
  const { plays, learnable, invented, missed } = await simulateListeners(seeds, 4);

  expect(learnable).toBeGreaterThan(2000);
  expect(invented / plays).toBeLessThanOrEqual(0.005);
  expect(missed / learnable).toBeLessThanOrEqual(0.01);
});
