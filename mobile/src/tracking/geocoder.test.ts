import { feature } from 'topojson-client';
import { STATE_CODES } from '../domain/states';
import { findStateCode } from './geocoder';
import { loadStateBoundaries } from './stateBoundaries';

describe('findStateCode', () => {
  test.each([
    ['Battery Park City', 'NY', 40.7115, -74.016],
    ['the Jersey City waterfront', 'NJ', 40.7163, -74.034],
    ['Liberty Island, an exclave,', 'NY', 40.6897, -74.045],
    ['Reagan National Airport', 'VA', 38.8521, -77.0377],
    ['the Lincoln Memorial', 'DC', 38.8893, -77.0502],
    ['Cincinnati airport', 'KY', 39.0488, -84.6678],
    ['Babb, near Canada,', 'MT', 48.86, -113.436],
    ['Shemya, across the antimeridian,', 'AK', 52.7123, 174.114],
    ['the shared corner of four tiles', 'KS', 38, -100],
    ['Honolulu', 'HI', 21.3069, -157.8583],
    ['the waters of Puget Sound', 'WA', 47.61, -122.44],
  ])('locates %s in %s', (_name, expectedStateCode, latitude, longitude) => {
    expect(findStateCode(latitude, longitude)).toBe(expectedStateCode);
  });

  test.each([
    ['Windsor, Ontario', 42.3149, -83.0364],
    ['Tijuana', 32.5332, -117.0365],
    ['Puerto Rico', 18.4655, -66.1057],
    ['Guam', 13.4757, 144.7489],
    ['the open Atlantic', 38, -70],
    ['a latitude out of range', 140.7115, -74.016],
    ['NaN coordinates', NaN, NaN],
  ])('returns null for %s', (_name, latitude, longitude) => {
    expect(findStateCode(latitude, longitude)).toBeNull();
  });
});

test('bundles a boundary for each of the 50 states and DC, and no other', () => {
  const topology = loadStateBoundaries();

  const { features } = feature(topology, topology.objects.states);

  expect(new Set(features.map(tile => tile.properties.stateCode))).toEqual(new Set(STATE_CODES));
});

describe('boundary loading', () => {
  function importFreshGeocoder() {
    jest.resetModules();
    const parseSpy = jest.spyOn(JSON, 'parse');
    const geocoder = jest.requireActual<typeof import('./geocoder')>('./geocoder');
    const countBoundaryParses = () =>
      parseSpy.mock.calls.filter(([text]) => text.includes('"type":"Topology"')).length;
    return { geocoder, parseSpy, countBoundaryParses };
  }

  afterEach(() => {
    jest.restoreAllMocks();
  });

  test('does not parse the boundaries on import', () => {
    const { countBoundaryParses } = importFreshGeocoder();

    expect(countBoundaryParses()).toBe(0);
  });

  test('parses the boundaries once for several lookups', () => {
    const { geocoder, countBoundaryParses } = importFreshGeocoder();

    geocoder.findStateCode(40.7115, -74.016);
    geocoder.findStateCode(38.8521, -77.0377);

    expect(countBoundaryParses()).toBe(1);
  });

  test('throws when loading fails, and loads again on the next lookup', () => {
    const { geocoder, parseSpy } = importFreshGeocoder();
    parseSpy.mockImplementationOnce(() => {
      throw new RangeError('Out of memory');
    });

    expect(() => geocoder.findStateCode(40.7115, -74.016)).toThrow(RangeError);
    expect(geocoder.findStateCode(40.7115, -74.016)).toBe('NY');
  });
});
