import type { StateCode } from './states';

interface StateRule {
  text: string;
  citation?: string;
}

const NO_WAGE_TAX_TEXT = 'No state tax on wages.';

const GENERAL_RULE: StateRule = {
  text: "Many states treat a permanent home and about 183 days there as residency. Check this state's own test with its tax agency.",
};

// Each state's day test for people domiciled elsewhere. Model-compiled from statutes, regulations,
// agency pages and secondary sources of mixed age, and not checked by a lawyer.
const STATE_RULES: Partial<Record<StateCode, StateRule>> = {
  AK: { text: NO_WAGE_TAX_TEXT },
  AL: {
    text: 'A permanent home in the state, or more than seven months there, raises a presumption of residency.',
  },
  AR: {
    text: 'A permanent home in the state and more than six months there.',
    citation: 'Ark. Rule 1.26-51-102(9)',
  },
  AZ: { text: 'More than nine months in the state raises a presumption of residency.' },
  CA: {
    text: 'More than nine months raises a presumption of residency. Fewer days prove nothing, since the purpose of the stay decides.',
    citation: 'Cal. Rev. & Tax. Code 17016',
  },
  CO: { text: 'A permanent home in the state and more than six months there.' },
  CT: { text: 'A permanent home in the state and more than 183 days there.' },
  DC: {
    text: 'Keeping a home in the District for 183 days or more, however few days are spent there.',
  },
  FL: { text: NO_WAGE_TAX_TEXT },
  GA: { text: '183 days or part days in the state.' },
  HI: {
    text: 'More than 200 days raises a presumption of residency. Residency is possible with fewer.',
    citation: 'Haw. Admin. Rules 18-235-1.07',
  },
  ID: {
    text: 'A home in the state all year and more than 270 days there. Part days count.',
    citation: 'Idaho Code 63-3013',
  },
  LA: { text: 'A permanent home in the state, or more than six months there.' },
  MA: {
    text: 'A permanent home in the state and more than 183 days there. Part days count.',
    citation: 'Mass. TIR 95-7',
  },
  MI: { text: 'Living in the state for at least 183 days.', citation: 'MCL 206.18' },
  MN: {
    text: 'A home in the state and at least 183 days there. Part days count.',
    citation: 'Minn. Department of Revenue, 183-day rule',
  },
  MO: {
    text: 'A permanent home in the state and more than 183 days there.',
    citation: 'RSMo 143.101',
  },
  ND: {
    text: 'A permanent home in the state and more than 210 days there.',
    citation: 'N.D. Office of State Tax Commissioner',
  },
  NH: { text: NO_WAGE_TAX_TEXT },
  NJ: { text: 'A permanent home in the state and more than 183 days there.' },
  NM: {
    text: '185 days or more in the state, with or without a home there.',
    citation: '3.3.1.9 NMAC',
  },
  NV: { text: NO_WAGE_TAX_TEXT },
  NY: {
    text: 'A permanent home in the state and more than 183 days there. Part days count.',
    citation: '20 NYCRR 105.20',
  },
  OH: {
    text: 'Ohio counts overnight contact periods, not days. Presumed nonresidency allows at most 212.',
    citation: 'Ohio Rev. Code 5747.24',
  },
  OK: {
    text: 'More than seven months in the state raises a presumption of residency.',
    citation: '68 O.S. 2353',
  },
  OR: { text: 'A permanent home in the state and more than 200 days there.' },
  PA: {
    text: 'A permanent home in the state and more than 183 days there.',
    citation: '61 Pa. Code 121.3',
  },
  SD: { text: NO_WAGE_TAX_TEXT },
  TN: { text: NO_WAGE_TAX_TEXT },
  TX: { text: NO_WAGE_TAX_TEXT },
  VA: { text: 'Keeping a home in the state, or being there, for more than 183 days.' },
  WA: {
    text: `${NO_WAGE_TAX_TEXT} Residency still matters, since Washington taxes large capital gains.`,
  },
  WV: {
    text: 'A permanent home in the state and more than 183 days there.',
    citation: 'W. Va. CSR 110-21-7',
  },
  WY: { text: NO_WAGE_TAX_TEXT },
};

/** For display only: a rule never changes a threshold or a status. */
export function getStateRule(state: StateCode): StateRule {
  return STATE_RULES[state] ?? GENERAL_RULE;
}
