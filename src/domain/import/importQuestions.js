import { array, lazy, object, string } from 'yup';

import { needsDistanceUnit } from './columnFormats';
import { findSourceNetworkName } from './columnMatch';
import { findReferencedNetwork, findReferencedVehicle } from './references';
import { OTHER_NETWORK } from '../../config/builtInNetworks';
import { defineBatterySize, defineText } from '../fieldRules';

function describeColumn({ name, header, evidence }) {
  return { name, header, example: evidence.ambiguousText };
}

/** Returns what the file leaves open. A question that it answers is null, false or an empty list. */
export function listQuestions(survey, { vehicles, networks }) {
  const dateColumn = survey.columns.find(column => column.dateOrder === null);
  return {
    dateColumn: dateColumn ? describeColumn(dateColumn) : null,
    numberColumns: survey.columns
      .filter(column => column.decimalSeparator === null)
      .map(describeColumn),
    needsCurrency: survey.money.isGuess,
    needsUnit: survey.columns.some(needsDistanceUnit),
    needsNetwork: survey.networkReferences.some(
      reference => !reference.name && !findReferencedNetwork(reference, networks),
    ),
    vehicles: survey.vehicleReferences.filter(
      reference => !findReferencedVehicle(reference, vehicles),
    ),
  };
}

export function hasQuestions(questions) {
  return Object.values(questions).some(question =>
    Array.isArray(question) ? question.length > 0 : Boolean(question),
  );
}

/** A format has no suggested answer, because a wrong one would go unnoticed. */
export function suggestAnswers({ table, survey, questions }, { vehicles, networks, settings }) {
  const defaultVehicleId = vehicles.find(vehicle => vehicle.isDefault)?.id ?? null;
  const sourceNetwork = findReferencedNetwork(
    { name: findSourceNetworkName(table.columns) },
    networks,
  );
  return {
    dateOrder: questions.dateColumn ? null : 'dayFirst',
    decimalSeparators: Object.fromEntries(questions.numberColumns.map(({ name }) => [name, null])),
    currency: survey.money.currency,
    unit: settings.unit,
    networkId: (sourceNetwork ?? OTHER_NETWORK).id,
    // A null `vehicleId` asks for a new vehicle.
    vehicles: questions.vehicles.map(({ key, name, batteryKwh }) => ({
      vehicleId: key === '' ? defaultVehicleId : null,
      name,
      batteryKwh,
    })),
  };
}

const formatAnswer = string().required('Choose what the file means.');
const newVehicleAnswer = object({ name: defineText(), batteryKwh: defineBatterySize() });

export const answersSchema = object({
  dateOrder: formatAnswer,
  decimalSeparators: lazy(separators =>
    object(Object.fromEntries(Object.keys(separators).map(name => [name, formatAnswer]))),
  ),
  vehicles: array(lazy(({ vehicleId }) => (vehicleId ? object() : newVehicleAnswer))),
});
