import { expect, it } from 'vitest';
import { measureDurability } from '../../bench/durability';

it('keeps every acknowledged write, and none by halves, when it is killed', async () => {
  expect(await measureDurability(6)).toMatchObject({
    'Kills with writes in flight': 6,
    'Acknowledged: payment': expect.any(Number),
    'Acknowledged: card': expect.any(Number),
    'Acknowledged and lost': 0,
    'Half made or made twice': 0,
  });
});
