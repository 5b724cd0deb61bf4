import { findDevelopmentSources } from '../../scripts/bundleSources';

const PROJECT_DIRECTORY = '/home/dev/stayline/mobile';

function findSource(source: string) {
  return findDevelopmentSources([`${PROJECT_DIRECTORY}/${source}`], PROJECT_DIRECTORY);
}

test.each([
  'dev/main.tsx',
  'test/builders.ts',
  'src/domain/trip.test.ts',
  'node_modules/react-native-web/dist/index.js',
])('reports %s as development code', source => {
  expect(findSource(source)).toEqual([source]);
});

test.each(['src/App.tsx', 'node_modules/some-library/dev/index.js'])('accepts %s', source => {
  expect(findSource(source)).toEqual([]);
});
