import { enterText, expect, getControl, getText, openApp, pressControl, test } from './support/app';
import { getJournalBody, pasteIntoJournal, readStoredRecords } from './support/reflection';

async function openBlankPage(page) {
  await openApp(page, '/journal');
  await pressControl(page, 'Write your first entry');
  await getJournalBody(page).click();
}

async function typeWithFormat(page, formatName, text) {
  await pressControl(page, formatName, 'switch');
  await expect(getJournalBody(page)).toBeFocused();
  await page.keyboard.type(text);
}

function expectStoredBody(page, bodyHtml) {
  return expect.poll(() => readStoredRecords(page, 'journalEntries')).toMatchObject([{ bodyHtml }]);
}

test('acceptance check 8: "Turn into habit" opens the habit editor with the entry title', async ({
  page,
}) => {
  await openBlankPage(page);
  await enterText(page, 'Entry title', 'Walk after lunch');

  await pressControl(page, 'More actions');
  await pressControl(page, /^Turn into habit/);

  await expect(page).toHaveURL(/\/habits\/edit/);
  await expect(getControl(page, 'Title', 'textbox')).toHaveValue('Walk after lunch');
});

test('every format is saved, and restored after a restart', async ({ page }) => {
  const expectedHtml =
    '<h2>a</h2><p><strong>b  c<em>d</em></strong></p><ul><li><p>e</p></li></ul><ol><li><p>f</p></li></ol><blockquote><p>&lt;g&gt;</p></blockquote>';
  await openBlankPage(page);

  await typeWithFormat(page, 'Heading', 'a\n');
  await typeWithFormat(page, 'Bold', 'b  c');
  await typeWithFormat(page, 'Italic', 'd');
  await pressControl(page, 'Italic', 'switch');
  await typeWithFormat(page, 'Bold', '\n');
  await typeWithFormat(page, 'Bulleted list', 'e\n\n');
  await typeWithFormat(page, 'Numbered list', 'f\n\n');
  await typeWithFormat(page, 'Quote', '<g>');
  await expectStoredBody(page, expectedHtml);

  await page.goto('/journal');
  await pressControl(page, /<g>/);
  await expect(getJournalBody(page)).toHaveJSProperty('innerHTML', expectedHtml);
});

test('pasted HTML is reduced to the schema, runs no script and loads nothing', async ({ page }) => {
  const requestedUrls = [];
  await page.route('**/pasted-*', (route) => {
    requestedUrls.push(route.request().url());
    return route.abort();
  });
  await openBlankPage(page);

  await pasteIntoJournal(
    page,
    'text/html',
    `<h1>Notes</h1><script>fetch('/pasted-script')</script><img src="/pasted-image" onerror="fetch('/pasted-handler')">
     <p style="background:url(/pasted-style)"><a href="/pasted-link">A <b>link</b></a></p>`,
  );

  await expectStoredBody(page, '<h2>Notes</h2><p>A <strong>link</strong></p>');
  expect(requestedUrls).toEqual([]);
});

test('an entry holds 100,000 characters and refuses the next one', async ({ page }) => {
  const text = 'Some text.'.repeat(10_000);
  await openBlankPage(page);

  await pasteIntoJournal(page, 'text/plain', text);
  await page.keyboard.type('!');

  await expect(getText(page, /^An entry holds up to 100,000 characters/)).toBeVisible();
  await expectStoredBody(page, `<p>${text}</p>`);
});

test('a starting point puts the caret under its first prompt', async ({ page }) => {
  await openBlankPage(page);

  await pressControl(page, 'A worry');
  await expect(getJournalBody(page)).toBeFocused();
  await page.keyboard.type('Rent');

  await expectStoredBody(
    page,
    expect.stringMatching(/^<h2>What am I worried about\?<\/h2><p>Rent<\/p><h2>/),
  );
});

test('the caret and the toolbar stay visible when the space shrinks to that above a keyboard', async ({
  page,
}) => {
  await openBlankPage(page);
  await pasteIntoJournal(page, 'text/plain', `${'A line\n'.repeat(20)}End`);

  await page.setViewportSize({ width: 320, height: 315 });

  await expect(getText(page, 'End')).toBeInViewport({ ratio: 0.9 });
  await expect(getControl(page, 'Done')).toBeInViewport({ ratio: 1 });
});
