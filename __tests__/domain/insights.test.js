import { HOME_NETWORK, WORK_NETWORK } from '../../src/config/builtInNetworks';
import { findInsights } from '../../src/domain/insights';

const MINUTE_MS = 60_000;

function listInsights(evidence) {
  return findInsights({
    currency: 'USD',
    lowDepartures: { tripCount: 0, kwh: 0, paidCost: 0, homeCost: 0 },
    networkCosts: [],
    fastCharges: [],
    efficiencyComparison: { laterTotals: [], earlierTotals: [], splitAt: 0 },
    ...evidence,
  });
}

function buildNetworkCost(networkId, amount, overrides) {
  return { networkId, stopCount: 3, kwh: 100, amount, averageKw: 90, ...overrides };
}

const LOW_DEPARTURES = { tripCount: 3, kwh: 100, paidCost: 46, homeCost: 15 };

describe('leaving fuller', () => {
  test('states the saving and both prices', () => {
    expect(listInsights({ lowDepartures: LOW_DEPARTURES })).toMatchObject([
      { kind: 'fullDeparture', saving: 31, paidPrice: 0.46, homePrice: 0.15 },
    ]);
  });

  test.each([
    ['two trips', { tripCount: 2 }],
    ['a saving under 1', { paidCost: 15.9 }],
  ])('is silent about %s', (_, overrides) => {
    expect(listInsights({ lowDepartures: { ...LOW_DEPARTURES, ...overrides } })).toEqual([]);
  });
});

describe('the price gap between networks', () => {
  test('names the network where switching saves most', () => {
    const networkCosts = [
      buildNetworkCost('cheap', 25),
      buildNetworkCost('expensive', 75),
      buildNetworkCost('frequent', 200, { kwh: 400 }),
    ];

    expect(listInsights({ networkCosts })).toMatchObject([
      { saving: 100, cheapest: { networkId: 'cheap' }, costliest: { networkId: 'frequent' } },
    ]);
  });

  test.each([
    ['under 10% cheaper', buildNetworkCost('cheap', 46)],
    ['used twice', buildNetworkCost('cheap', 25, { stopCount: 2 })],
    ['free', buildNetworkCost('cheap', 0)],
    ['slow', buildNetworkCost('cheap', 25, { averageKw: 7 })],
    ['at work', buildNetworkCost(WORK_NETWORK.id, 25)],
  ])('is silent when the alternative is %s', (_, alternative) => {
    const networkCosts = [buildNetworkCost('expensive', 50), alternative];

    expect(listInsights({ networkCosts })).toEqual([]);
  });
});

describe('charging away from home', () => {
  const home = buildNetworkCost(HOME_NETWORK.id, 37.5, { kwh: 300 });

  test('states both shares and the extra cost', () => {
    expect(listInsights({ networkCosts: [home, buildNetworkCost('away', 62.5)] })).toMatchObject([
      { kind: 'awayShare', saving: 50, energyShare: 0.25, spendShare: 0.625 },
    ]);
  });

  test.each([
    ['the shares are within 10 points', [home, buildNetworkCost('away', 19)]],
    ['two charges were away', [home, buildNetworkCost('away', 60, { stopCount: 2 })]],
    ['two charges were at home', [{ ...home, stopCount: 2 }, buildNetworkCost('away', 60)]],
    ['no charge was at home', [buildNetworkCost('away', 60)]],
    ['everything was free', [{ ...home, amount: 0 }, buildNetworkCost('away', 0)]],
  ])('is silent when %s', (_, networkCosts) => {
    expect(listInsights({ networkCosts })).toEqual([]);
  });
});

describe('fast charges past 85%', () => {
  function buildGroup(minutes, overrides) {
    return { stopCount: 3, kwh: 120, durationMs: minutes * MINUTE_MS, ...overrides };
  }

  test('states the extra time against the vehicle’s other fast charges', () => {
    const fastCharges = [{ vehicleId: 'a', tapered: buildGroup(90), others: buildGroup(60) }];

    expect(listInsights({ fastCharges })).toMatchObject([
      { kind: 'slowFastCharges', extraDurationMs: 30 * MINUTE_MS, taperedKw: 80, otherKw: 120 },
    ]);
  });

  test.each([
    ['two ran past it', { tapered: buildGroup(90, { stopCount: 2 }), others: buildGroup(60) }],
    ['there are no others', { tapered: buildGroup(90) }],
    ['they are under 15% slower', { tapered: buildGroup(140), others: buildGroup(120) }],
    ['they lose under 10 minutes', { tapered: buildGroup(39), others: buildGroup(30) }],
  ])('is silent when %s', (_, groups) => {
    expect(listInsights({ fastCharges: [{ vehicleId: 'a', ...groups }] })).toEqual([]);
  });
});

describe('a change in efficiency', () => {
  const costs = [{ currency: 'USD', amount: 40 }];

  function listChanges(overrides) {
    const earlier = { vehicleId: 'a', tripCount: 5, distance: 600, energyKwh: 150, efficiency: 4 };
    const later = { ...earlier, energyKwh: 200, efficiency: 3, costs, ...overrides };
    return listInsights({
      efficiencyComparison: { earlierTotals: [earlier], laterTotals: [later], splitAt: 0 },
    });
  }

  test('states the energy and the money that it took', () => {
    expect(listChanges()).toMatchObject([{ saving: 10, energyDifferenceKwh: 50 }]);
  });

  test('states the energy alone when the trips have no cost', () => {
    expect(listChanges({ costs: [] })).toMatchObject([{ saving: null, energyDifferenceKwh: 50 }]);
  });

  test.each([
    ['under 8%', { efficiency: 3.7 }],
    ['over four trips', { tripCount: 4 }],
    ['over under 200 miles', { distance: 199 }],
    ['against another vehicle', { vehicleId: 'b' }],
  ])('is silent about a change %s', (_, overrides) => {
    expect(listChanges(overrides)).toEqual([]);
  });
});

test('lists the largest saving first', () => {
  const networkCosts = [buildNetworkCost('cheap', 25), buildNetworkCost('expensive', 75)];

  const insights = listInsights({ lowDepartures: LOW_DEPARTURES, networkCosts });

  expect(insights.map(insight => insight.saving)).toEqual([50, 31]);
});
