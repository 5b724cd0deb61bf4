export const NAMED_POSITIONS = {
  Manhattan: { latitude: 40.758, longitude: -73.9855 },
  Hoboken: { latitude: 40.744, longitude: -74.0324 },
  Miami: { latitude: 25.7617, longitude: -80.1918 },
  Denver: { latitude: 39.7392, longitude: -104.9903 },
  Honolulu: { latitude: 21.3099, longitude: -157.8581 },
  Toronto: { latitude: 43.6532, longitude: -79.3832 },
};
