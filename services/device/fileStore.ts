import { Directory, File, Paths } from 'expo-file-system';

/** Where expo-image-picker, expo-image-manipulator and expo-print write, in the cache directory. */
const TEMPORARY_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator', 'Print'];

interface StoredFile {
  name: string;
  uri: string;
}

/**
 * Files by relative key. A URI is valid only until the app exits, because iOS moves the document
 * directory on an update: store the key, never the URI.
 */
export interface FileStore {
  /** Returns `undefined` when the file does not exist. */
  getUri(key: string): Promise<string | undefined>;
  listFiles(directoryKey: string): Promise<StoredFile[]>;
  /** Returns `undefined` when the file does not exist. */
  readBytes(key: string): Promise<Uint8Array | undefined>;
  /** Writes the whole file or nothing, and returns its URI. */
  writeBytes(key: string, bytes: Uint8Array): Promise<string>;
  /** Copies the file at `sourceUri` and returns the URI of the copy. */
  importFile(key: string, sourceUri: string): Promise<string>;
  deleteFile(key: string): Promise<void>;
  deleteDirectory(directoryKey: string): Promise<void>;
  /** Deletes the photos and PDFs that native modules left. Absent without a cache directory. */
  deleteTemporaryFiles?(modifiedBeforeMs: number): Promise<void>;
}

function findFile(key: string): File | undefined {
  const file = new File(Paths.document, key);
  return file.exists ? file : undefined;
}

function findDirectory(key: string): Directory | undefined {
  const directory = new Directory(Paths.document, key);
  return directory.exists ? directory : undefined;
}

async function writeBytes(key: string, bytes: Uint8Array): Promise<string> {
  const destinationFile = new File(Paths.document, key);
  const temporaryFile = new File(Paths.document, `${key}.partial`);
  temporaryFile.create({ intermediates: true, overwrite: true });
  temporaryFile.write(bytes);
  temporaryFile.moveSync(destinationFile, { overwrite: true });
  return destinationFile.uri;
}

async function deleteTemporaryFiles(modifiedBeforeMs: number): Promise<void> {
  const entries = TEMPORARY_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name)).flatMap(
    (directory) => (directory.exists ? directory.list() : []),
  );
  for (const entry of entries) {
    if (entry instanceof File && (entry.lastModified ?? 0) < modifiedBeforeMs) entry.delete();
  }
}

export const documentFileStore: FileStore = {
  getUri: async (key) => findFile(key)?.uri,
  listFiles: async (key) =>
    (findDirectory(key)?.list() ?? []).map(({ name, uri }) => ({ name, uri })),
  readBytes: async (key) => findFile(key)?.bytes(),
  writeBytes,
  importFile: async (key, sourceUri) => writeBytes(key, await new File(sourceUri).bytes()),
  deleteFile: async (key) => findFile(key)?.delete(),
  deleteDirectory: async (key) => findDirectory(key)?.delete(),
  deleteTemporaryFiles,
};
