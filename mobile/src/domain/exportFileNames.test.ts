import { getReportFileName } from './exportFileNames';

test.each([
  ['Zoë Núñez, Jr.', 'residency_report_Zoë_Núñez_Jr_2026.pdf'],
  ['../Casey\\Nguyen', 'residency_report_Casey_Nguyen_2026.pdf'],
  ['a'.repeat(100), `residency_report_${'a'.repeat(50)}_2026.pdf`],
])('names the report of %s as one path segment', (personName, expectedFileName) => {
  expect(getReportFileName(personName, 2026)).toBe(expectedFileName);
});
