/** Opens the browser's file dialog. A cancelled dialog selects no file. */
export async function selectFiles(attributes: Partial<HTMLInputElement> = {}): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { ...attributes, type: 'file' });
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  return Array.from(input.files ?? []);
}
