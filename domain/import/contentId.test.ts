import { createContentId } from './contentId';

describe('createContentId', () => {
  it('depends on the boundaries between parts', () => {
    expect(createContentId(['ab', 'c'])).not.toBe(createContentId(['a', 'bc']));
  });

  it('gives 20,000 similar inputs distinct ids', () => {
    const ids = Array.from({ length: 20_000 }, (_, index) => createContentId([String(index)]));

    expect(new Set(ids).size).toBe(20_000);
  });
});
