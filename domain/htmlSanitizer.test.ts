import fc from 'fast-check';
import { DomUtils, parseDocument } from 'htmlparser2';

import { sanitizeHtml } from './htmlSanitizer';

const arbitraryHtml = fc
  .array(
    fc.constantFrom(
      ...[
        '<',
        '>',
        '</',
        '"',
        '&',
        '&lt;',
        '&#60;',
        '<!--',
        '-->',
        ' ',
        'text',
        'img src=x',
        ' onclick=run()',
      ],
      ...[
        'p',
        'b',
        'br',
        'li',
        'ol start="2"',
        'a href=x',
        'script',
        'svg',
        'textarea',
        'h1',
      ].flatMap((tag) => [`<${tag}`, `<${tag}>`, `</${tag}>`]),
    ),
    { maxLength: 20 },
  )
  .map((parts) => parts.join(''));

it('returns HTML in the editor’s schema unchanged', () => {
  const html =
    '<h2>A</h2><p></p><ol start="3"><li><p><strong><em>b</em></strong>  &amp;<br>c</p></li></ol><blockquote><p>d</p></blockquote>';

  expect(sanitizeHtml(html)).toBe(html);
});

it.each([
  ['removes a script and its source', '<p>a</p><script>run("<p>")</script>', '<p>a</p>'],
  ['removes styles', '<style>@import "x.css"</style><p style="color:red">a</p>', '<p>a</p>'],
  ['removes event handlers', '<p onclick="run()">a</p>', '<p>a</p>'],
  ['removes embedded resources', '<img src=x onerror=run()><iframe src=x></iframe>a', '<p>a</p>'],
  ['removes comments', '<!-- note --><p>a</p>', '<p>a</p>'],
  [
    'removes a list number that is not an integer',
    '<ol start="1&quot; id=x"><li>a</ol>',
    '<ol><li><p>a</p></li></ol>',
  ],
  ['keeps only the text of a link', '<p><a href="javascript:run()">a</a></p>', '<p>a</p>'],
  ['keeps encoded markup as text', '&#60;img src=x&#62;', '<p>&lt;img src=x&gt;</p>'],
  ['keeps a bare comparison as text', '1 < 2 & 3', '<p>1 &lt; 2 &amp; 3</p>'],
  ['keeps the lines of preformatted text', '<pre>a\nb</pre>', '<p>a<br>b</p>'],
  ['decodes named characters', '<b>Caf&eacute;</b>', '<p><strong>Café</strong></p>'],
  ['maps headings and marks to the schema', '<H1>a <I>b</I></H1>', '<h2>a <em>b</em></h2>'],
  ['flattens nested blocks', '<div>\n  <div>a</div>\n  <p>b</p>\n</div>', '<p>a</p><p>b</p>'],
  ['separates table cells', '<table><tr><td>a<td>b</table>', '<p>a</p><p>b</p>'],
  [
    'ignores a bold tag with normal weight',
    '<b style="font-weight:normal"><p>a</p></b>',
    '<p>a</p>',
  ],
])('%s', (_title, html, expectedHtml) => {
  expect(sanitizeHtml(html)).toBe(expectedHtml);
});

it('outputs only the schema’s elements for any input', () => {
  const property = fc.property(arbitraryHtml, (html) => {
    for (const { name, attribs } of DomUtils.findAll(
      () => true,
      parseDocument(sanitizeHtml(html)),
    )) {
      expect([name, ...Object.keys(attribs)].join(' ')).toMatch(
        /^(p|h2|ul|ol|ol start|li|blockquote|strong|em|br)$/,
      );
    }
  });

  fc.assert(property, { seed: 1, numRuns: 1000 });
});

it('is idempotent', () => {
  const property = fc.property(arbitraryHtml.map(sanitizeHtml), (html) => {
    expect(sanitizeHtml(html)).toBe(html);
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});
