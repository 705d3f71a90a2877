import fc from 'fast-check';

import { convertHtmlToText, convertTextToHtml } from './journalHtml';

describe('convertHtmlToText', () => {
  it('gives each block and line break its own line', () => {
    expect(convertHtmlToText('<h2>a</h2><ul><li><p>b<br>c</p></li></ul><p>d</p>')).toBe(
      'a\nb\nc\nd',
    );
  });

  it('leaves out the source of a script', () => {
    expect(convertHtmlToText('<script>run()</script>a')).toBe('a');
  });
});

describe('convertTextToHtml', () => {
  it('escapes each line as a paragraph', () => {
    expect(convertTextToHtml('<b> & c\r\n\r\nd')).toBe('<p>&lt;b&gt; &amp; c</p><p></p><p>d</p>');
  });

  it('is reversed by convertHtmlToText', () => {
    const unit = fc.constantFrom('a', 'é', '😀', ' ', '\n', '<', '>', '&', '&amp;', '&lt;', '</p>');
    const property = fc.property(fc.string({ unit }), (text) => {
      expect(convertHtmlToText(convertTextToHtml(text))).toBe(text.trim());
    });

    fc.assert(property, { seed: 1 });
  });
});
