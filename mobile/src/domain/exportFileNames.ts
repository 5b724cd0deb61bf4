const MAX_PERSON_NAME_LENGTH = 50;
const SEPARATOR_PATTERN = /[\s"*,./:<>?\\|]+/;

export function getReportFileName(personName: string, year: number): string {
  const truncatedName = Array.from(personName).slice(0, MAX_PERSON_NAME_LENGTH).join('');
  const words = truncatedName.split(SEPARATOR_PATTERN).filter(word => word !== '');
  return `${['residency_report', ...words, year].join('_')}.pdf`;
}

export function getAllClientsCsvFileName(year: number): string {
  return `clients_${year}.csv`;
}
