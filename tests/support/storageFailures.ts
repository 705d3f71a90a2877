/** Makes one later `storage.setItem` call reject. `writeIndex` 0 is the next call. */
export function rejectWrite(storage, writeIndex = 0) {
  const { setItem } = storage;
  let writeCount = 0;
  storage.setItem = (key, value) =>
    writeCount++ === writeIndex
      ? Promise.reject(new Error('Storage is full'))
      : setItem(key, value);
}

/** Returns the spy, whose `mockRestore` ends the failures. */
export function rejectAllWrites(storage) {
  return jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Storage is full'));
}
