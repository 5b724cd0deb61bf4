import { Buffer } from 'node:buffer';

export const storedFiles = new Map<string, Buffer>();

function getContent(path: string) {
  const content = storedFiles.get(path);
  if (!content) {
    throw new Error(`ENOENT: ${path}`);
  }
  return content;
}

function listFiles(directory: string) {
  return [...storedFiles.keys()].filter(path => path.startsWith(`${directory}/`));
}

/** An in-memory RNFSManager, the native module of react-native-fs. */
export const fakeFileManager = {
  RNFSCachesDirectoryPath: '/caches',
  addListener() {},
  removeListeners() {},
  async mkdir() {},
  exists: async (directory: string) => listFiles(directory).length > 0,
  stat: async (path: string) => ({ size: getContent(path).length }),
  readFile: async (path: string) => getContent(path).toString('base64'),
  async writeFile(path: string, base64Content: string) {
    storedFiles.set(path, Buffer.from(base64Content, 'base64'));
  },
  async copyFile(sourcePath: string, targetPath: string) {
    storedFiles.set(targetPath, getContent(sourcePath));
  },
  async moveFile(sourcePath: string, targetPath: string) {
    storedFiles.set(targetPath, getContent(sourcePath));
    storedFiles.delete(sourcePath);
  },
  async unlink(directory: string) {
    const paths = listFiles(directory);
    if (paths.length === 0) {
      throw new Error(`ENOENT: ${directory}`);
    }
    paths.forEach(path => storedFiles.delete(path));
  },
};
