import { buildTravelLog } from '../../test/builders';
import { readContractFile } from '../../test/contract';
import { getStateBreakdown } from './stateBreakdown';
import type { StateProgress, YearQuery } from './stateProgress';
import type { TravelLog } from './travelLog';
import { summarizeYear } from './yearSummary';

interface ContractCase extends Pick<TravelLog, 'trips' | 'abroadPeriods'> {
  name: string;
  year: number;
  today: string;
  expected: unknown;
}

const CONTRACT_CASES: ContractCase[] = JSON.parse(readContractFile('year_summary_cases.json'));

function getStateFigures(query: YearQuery, { state, dayCount, plannedDayCount }: StateProgress) {
  const { dayCountsByPurpose, incomeCents } = getStateBreakdown(query, state);
  return {
    dayCount,
    plannedDayCount,
    businessDayCount: dayCountsByPurpose.business,
    personalDayCount: dayCountsByPurpose.personal,
    mixedDayCount: dayCountsByPurpose.mixed,
    incomeCents,
  };
}

test.each(CONTRACT_CASES)(
  "agrees with the server's report: $name",
  ({ trips, abroadPeriods, year, today, expected }) => {
    const query = { travelLog: buildTravelLog({ trips, abroadPeriods }), year, today };

    const { states, abroadDayCount, plannedDayCount, unloggedDayCount } = summarizeYear(query);
    const figuresByState = Object.fromEntries(
      states.map(progress => [progress.state, getStateFigures(query, progress)]),
    );

    expect({ states: figuresByState, abroadDayCount, plannedDayCount, unloggedDayCount }).toEqual(
      expected,
    );
  },
);
