import { convertNoteToPlainText } from './noteText';

describe('convertNoteToPlainText', () => {
  it.each([
    ['One<br><BR/>Two', 'One\n\nTwo'],
    ['<b>Bold</b> <span class="x">text</span>', 'Bold text'],
    ['Plan<ul><li>Rest</li><li>Eat</li></ul>Done', 'Plan\n• Rest\n• Eat\nDone'],
    ['Tea &amp; cake &lt;3', 'Tea & cake <3'],
  ])('converts %j', (note, expectedText) => {
    expect(convertNoteToPlainText(note)).toBe(expectedText);
  });

  it.each(['I <3 rain', '<sigh> again', 'a<b and c>d', 'this&not that'])('keeps %j', (note) => {
    expect(convertNoteToPlainText(note)).toBe(note);
  });
});
