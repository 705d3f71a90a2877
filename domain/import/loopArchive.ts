import { strFromU8, unzipSync, type UnzipFileFilter, type Unzipped } from 'fflate';

import { assertImportSize, ImportError } from './importError';

export interface ArchiveFile {
  filePath: string;
  text: string;
}

interface LoopArchive {
  habitsFile: ArchiveFile;
  checkmarkFilesByPosition: ReadonlyMap<number, ArchiveFile>;
}

// An archive that was unpacked and compressed again has a parent directory.
const HABITS_PATH = /^(.*[/\\])?habits\.csv$/i;
const CHECKMARKS_RELATIVE_PATH = /^(\d+)(?: [^/\\]*)?[/\\]checkmarks\.csv$/i;

function unzipFiles(bytes: Uint8Array, filter: UnzipFileFilter): Unzipped {
  try {
    return unzipSync(bytes, { filter });
  } catch (error) {
    throw new ImportError('invalidArchive', `bytes must be a valid ZIP archive: ${String(error)}`);
  }
}

/** Reads the central directory only. fflate never allocates more than the sizes declared there. */
function listFiles(bytes: Uint8Array): { filePaths: string[]; unpackedByteCount: number } {
  const filePaths: string[] = [];
  let unpackedByteCount = 0;
  unzipFiles(bytes, (file) => {
    filePaths.push(file.name);
    // A file stored without compression is copied at `size`, whatever `originalSize` says.
    unpackedByteCount += Math.max(file.size, file.originalSize);
    return false;
  });
  return { filePaths, unpackedByteCount };
}

/** Checks the packed and unpacked sizes, then inflates Habits.csv and each habit's checkmarks. */
export function readLoopArchive(bytes: Uint8Array): LoopArchive {
  assertImportSize(bytes.length);
  const { filePaths, unpackedByteCount } = listFiles(bytes);
  assertImportSize(unpackedByteCount);

  const habitsPath = filePaths.find((filePath) => HABITS_PATH.test(filePath));
  if (!habitsPath) throw new ImportError('unrecognizedFormat', 'The archive has no Habits.csv');
  const rootDirectory = HABITS_PATH.exec(habitsPath)?.[1] ?? '';
  const positionsByPath = new Map<string, number>();
  for (const filePath of filePaths.filter((path) => path.startsWith(rootDirectory))) {
    const match = CHECKMARKS_RELATIVE_PATH.exec(filePath.slice(rootDirectory.length));
    if (match) positionsByPath.set(filePath, Number(match[1]));
  }

  const files = unzipFiles(bytes, ({ name }) => name === habitsPath || positionsByPath.has(name));
  const readFile = (filePath: string): ArchiveFile => ({
    filePath,
    text: strFromU8(files[filePath] ?? new Uint8Array()),
  });
  return {
    habitsFile: readFile(habitsPath),
    checkmarkFilesByPosition: new Map(
      [...positionsByPath].map(([filePath, position]) => [position, readFile(filePath)]),
    ),
  };
}
