import {
  createConsultant,
  createTraveler,
  expect,
  getStateRow,
  getThresholdCard,
  openAppInSeptember,
  seedDetectedStay,
  seedSettings,
  seedTrips,
  selectYear,
  test,
  TRIP_PULL_URL,
} from './support';

test('shows the days left in the state closest to its threshold', async ({ page }) => {
  await openAppInSeptember(page, await createConsultant());

  await expect(getThresholdCard(page)).toHaveAccessibleName(
    'closest to threshold, Approaching, 25 more days in New York would reach your 183-day threshold, 132 so far + 26 planned',
  );
});

test('counts the selected year', async ({ page }) => {
  await openAppInSeptember(page, await createConsultant());
  await expect(getStateRow(page, 'New York')).toContainText('158 / 183');

  await selectYear(page, 2025);

  await expect(getStateRow(page, 'New York')).toHaveAccessibleName(
    'New York, 188 of 183 days, Reached, 5 days over',
  );
  await expect(getStateRow(page, 'California')).toBeHidden();
});

test('names the year when its trips are all in other years', async ({ page }) => {
  const traveler = await createTraveler();
  await seedTrips(traveler, [{ startDate: '2025-03-03', endDate: '2025-03-07' }]);

  await openAppInSeptember(page, traveler);

  await expect(page.getByRole('heading', { name: 'No trips in 2026' })).toBeVisible();
});

test('opens the calendar from the days not logged', async ({ page }) => {
  await openAppInSeptember(page, await createConsultant());

  await page.getByRole('button', { name: '3 days not logged' }).click();

  await expect(page.getByRole('button', { name: 'Month: September 2026' })).toBeVisible();
});

test('treats the home state as a milestone and leaves it out of the card', async ({ page }) => {
  const traveler = await createTraveler();
  await seedTrips(traveler, [
    { state: 'FL', startDate: '2026-01-01', endDate: '2026-07-09' },
    { state: 'NY', startDate: '2026-07-10', endDate: '2026-09-24' },
  ]);
  await seedSettings(traveler, { homeState: 'FL' });

  await openAppInSeptember(page, traveler);

  await expect(getStateRow(page, 'Florida')).toHaveAccessibleName(
    'Florida, 190 of 183 days, Reached, Home, Milestone met',
  );
  await expect(getThresholdCard(page)).toContainText('more days in New York');
});

test('warns on the card when the days not logged could reach the threshold', async ({ page }) => {
  const traveler = await createTraveler();
  await seedTrips(traveler, [{ state: 'NY', startDate: '2026-01-01', endDate: '2026-04-30' }]);

  await openAppInSeptember(page, traveler);

  await expect(getThresholdCard(page)).toContainText(
    '147 days not logged could take New York to its threshold',
  );
});

test('says what 190 detected days would do when no trip is logged', async ({ page }) => {
  const traveler = await createTraveler();
  await seedDetectedStay(traveler, { state: 'NY', startDate: '2026-01-01', endDate: '2026-07-09' });

  await openAppInSeptember(page, traveler);

  await expect(getStateRow(page, 'New York')).toContainText('0 / 183');
  await expect(getStateRow(page, 'New York')).toContainText(
    'Reached if you confirm 190 detected days',
  );
});

test('reports a failed first sync instead of "No trips yet"', async ({ page }) => {
  await page.route(TRIP_PULL_URL, route => route.abort());

  await openAppInSeptember(page, await createConsultant());

  await expect(page.getByRole('heading', { name: "Couldn't load your trips" })).toBeVisible();
  await expect(page.getByText('No trips yet')).toBeHidden();
});
