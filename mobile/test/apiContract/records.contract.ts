import { expect } from '@playwright/test';
import { DEFAULT_SETTINGS, indexThresholds } from '../../src/domain/settings';
import { INVALID_FIELDS, testContract } from './contractTest';

const LOCATION_DAY = { id: 'day', date: '2026-03-03', state: 'NY', confirmed: false } as const;
const ABROAD_PERIOD = { id: 'period', startDate: '2026-04-01', endDate: '2026-04-09' };

testContract('a new account has the default settings and its own time zone', async ({ api }) => {
  const settings = await api.settings.getSettings();

  expect(settings).toEqual({ ...DEFAULT_SETTINGS, timeZone: 'America/Denver' });
});

testContract('a settings update changes only the given fields', async ({ api }) => {
  const previousSettings = await api.settings.updateSettings({
    homeState: 'FL',
    warnMarginDays: 9,
  });

  await api.settings.updateSettings({ homeState: null });

  expect(await api.settings.getSettings()).toEqual({ ...previousSettings, homeState: null });
});

testContract('each alert keeps its higher status', async ({ api: { settings } }) => {
  await settings.updateSettings({ lastAlertByState: { '2026:NY': 'reached' } });

  const { lastAlertByState } = await settings.updateSettings({
    lastAlertByState: { '2026:NY': 'approaching', '2026:CA:detected': 'approaching' },
  });

  expect(lastAlertByState).toEqual({ '2026:NY': 'reached', '2026:CA:detected': 'approaching' });
});

testContract('a threshold update returns all 51 thresholds', async ({ api: { settings } }) => {
  await settings.updateThresholds({ thresholds: [{ state: 'NY', days: 184 }] });

  const response = await settings.updateThresholds({ thresholds: [{ state: 'OR', days: 200 }] });

  expect(response.thresholds).toHaveLength(51);
  expect(indexThresholds(response.thresholds)).toMatchObject({ NY: 184, OR: 200, CA: 183 });
  expect(await settings.getThresholds()).toEqual(response);
});

testContract('a warning margin out of range is refused', async ({ api }) => {
  const response = api.settings.updateSettings({ warnMarginDays: 181 });

  await expect(response).rejects.toMatchObject(INVALID_FIELDS);
});

testContract('a threshold out of range is refused', async ({ api }) => {
  const response = api.settings.updateThresholds({ thresholds: [{ state: 'NY', days: 367 }] });

  await expect(response).rejects.toMatchObject(INVALID_FIELDS);
});

testContract('a location day keeps its first id', async ({ api: { locationDays } }) => {
  await locationDays.saveLocationDays({ locationDays: [LOCATION_DAY] });

  const response = await locationDays.saveLocationDays({
    locationDays: [{ ...LOCATION_DAY, id: 'duplicate', confirmed: true }],
  });

  expect(response).toEqual({ locationDays: [{ ...LOCATION_DAY, confirmed: true }] });
});

testContract('a location day stays confirmed', async ({ api: { locationDays } }) => {
  const confirmedDays = { locationDays: [{ ...LOCATION_DAY, confirmed: true }] };
  await locationDays.saveLocationDays(confirmedDays);

  await locationDays.saveLocationDays({ locationDays: [LOCATION_DAY] });

  expect(await locationDays.listLocationDays()).toEqual(confirmedDays);
});

testContract('a period abroad is stored once', async ({ api: { abroadPeriods } }) => {
  await abroadPeriods.saveAbroadPeriod(ABROAD_PERIOD);

  expect(await abroadPeriods.saveAbroadPeriod(ABROAD_PERIOD)).toEqual(ABROAD_PERIOD);
  expect(await abroadPeriods.listAbroadPeriods()).toEqual({ abroadPeriods: [ABROAD_PERIOD] });
});

testContract('a period abroad can be deleted twice', async ({ api: { abroadPeriods } }) => {
  await abroadPeriods.saveAbroadPeriod(ABROAD_PERIOD);

  await abroadPeriods.deleteAbroadPeriod(ABROAD_PERIOD.id);
  await abroadPeriods.deleteAbroadPeriod(ABROAD_PERIOD.id);

  expect(await abroadPeriods.listAbroadPeriods()).toEqual({ abroadPeriods: [] });
});

testContract('a period abroad that ends before its start is refused', async ({ api }) => {
  const response = api.abroadPeriods.saveAbroadPeriod({ ...ABROAD_PERIOD, endDate: '2026-03-31' });

  await expect(response).rejects.toMatchObject(INVALID_FIELDS);
});
