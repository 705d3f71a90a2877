import { convertToTitle } from './titles';

describe('convertToTitle', () => {
  it('joins the lines of a short text', () => {
    expect(convertToTitle(' Walk\nmore ')).toEqual({ title: 'Walk more', isTruncated: false });
  });

  it('shortens a long text after a whole word', () => {
    expect(convertToTitle(`${'a'.repeat(70)} whole unfinished`)).toEqual({
      title: `${'a'.repeat(70)} whole…`,
      isTruncated: true,
    });
  });

  it('splits no surrogate pair in a text without spaces', () => {
    expect(convertToTitle('🌧'.repeat(50)).title).toBe(`${'🌧'.repeat(39)}…`);
  });

  it('stays within the limit when a word ends at the limit', () => {
    expect(convertToTitle(`${'a'.repeat(79)} more`).title).toHaveLength(80);
  });
});
