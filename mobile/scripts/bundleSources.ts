import path from 'node:path';

const DEVELOPMENT_SOURCE_PATTERN =
  /^(benchmarks|dev|e2e|scripts|test)\/|^src\/.*\.test\.tsx?$|node_modules\/react-native-web\//;

/** Returns the `sources` of a source map that a release must not hold, relative to the project. */
export function findDevelopmentSources(sources: string[], projectDirectory: string): string[] {
  return sources
    .map(source => path.relative(projectDirectory, source).split(path.sep).join('/'))
    .filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source));
}
