/** Makes one later `storage.setItem` call reject. `writeIndex` 0 is the next call. */
export function rejectWrite(storage, writeIndex = 0) {
  const { setItem } = storage;
  let writeCount = 0;
  storage.setItem = (key, value) =>
    writeCount++ === writeIndex
      ? Promise.reject(new Error('Storage is full'))
      : setItem(key, value);
}
