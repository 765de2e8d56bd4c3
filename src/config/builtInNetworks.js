// Stops on every device refer to these ids, so a number is never changed or reused.
function createNetwork(number, name, externalOperatorId = null) {
  const id = `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
  return { id, name, builtIn: true, externalOperatorId, updatedAt: 0, deletedAt: null };
}

export const HOME_NETWORK = createNetwork(1, 'Home');
export const WORK_NETWORK = createNetwork(2, 'Work');
export const OTHER_NETWORK = createNetwork(3, 'Other');

/** `externalOperatorId` is the network's primary operator id in Open Charge Map. */
export const BUILT_IN_NETWORKS = [
  HOME_NETWORK,
  WORK_NETWORK,
  OTHER_NETWORK,
  createNetwork(10, 'Tesla', 23),
  createNetwork(11, 'Electrify America', 3318),
  createNetwork(12, 'Electrify Canada', 3400),
  createNetwork(13, 'ChargePoint', 5),
  createNetwork(14, 'EVgo', 15),
  createNetwork(15, 'Blink', 9),
  createNetwork(16, 'FLO', 89),
  createNetwork(17, 'Ionna', 3831),
  createNetwork(18, 'Rivian', 3607),
  createNetwork(19, 'Shell Recharge', 59),
  createNetwork(20, 'Volta', 50),
  createNetwork(21, 'bp pulse', 32),
  createNetwork(22, 'Aral pulse', 3455),
  createNetwork(23, 'EV Connect', 3372),
  createNetwork(24, 'Electric Circuit', 90),
  createNetwork(25, 'Petro-Canada', 3375),
  createNetwork(26, 'Mercedes-Benz High-Power Charging', 3827),
  createNetwork(27, 'Francis Energy', 3733),
  createNetwork(28, 'Walmart', 3969),
  createNetwork(29, 'Ionity', 3299),
  createNetwork(30, 'Fastned', 74),
  createNetwork(31, 'Allego', 103),
  createNetwork(32, 'EnBW', 86),
  createNetwork(33, 'Gridserve', 3430),
  createNetwork(34, 'InstaVolt', 3296),
  createNetwork(35, 'Pod Point', 3),
  createNetwork(36, 'Osprey', 203),
  createNetwork(37, 'ubitricity', 2244),
  createNetwork(38, 'ChargePlace Scotland', 3315),
  createNetwork(39, 'MFG EV Power', 3471),
  createNetwork(40, 'ESB', 22),
  createNetwork(41, 'TotalEnergies', 25),
  createNetwork(42, 'E.ON', 3403),
  createNetwork(43, 'Vattenfall InCharge', 108),
  createNetwork(44, 'Enel X', 80),
  createNetwork(45, 'Iberdrola', 2247),
  createNetwork(46, 'Electra', 3489),
  createNetwork(47, 'Mer', 3492),
  createNetwork(48, 'Circle K', 3510),
  createNetwork(49, 'Chargefox', 3339),
  createNetwork(50, 'Evie', 3398),
  createNetwork(51, 'NRMA', 3388),
  createNetwork(52, 'ChargeNet', 229),
];
