import { parseId } from './cellValues';
import { groupBy } from '../arithmetic';
import { unescapeFormula } from '../exportColumns';
import { MAX_NAME_LENGTH } from '../recordFields';
import { findVinProblem, normalizeVin } from '../vin';

// A reference is how a row names a vehicle or a network: `{ key, id, name, vin }`, each nullable.
// The key of a row that names none is the empty string.

/** Spellings that differ in letter case, spacing or punctuation have the same key. */
function getNameKey(name) {
  const key = name.normalize('NFKC').toLowerCase();
  return key.replace(/[\s.,'’_-]+/g, '') || key;
}

function createReference(idText, nameText, vinText = '') {
  const id = parseId(idText);
  const hasName = nameText !== '' && nameText !== 'N/A';
  const name = hasName ? unescapeFormula(nameText).slice(0, MAX_NAME_LENGTH) : null;
  const vin = findVinProblem(normalizeVin(vinText)) ? null : normalizeVin(vinText);
  return { key: id ?? vin ?? (name ? getNameKey(name) : ''), id, name, vin };
}

/** Returns `readReference(cells)` over the fields `[id, name, vin?]`, with one object per spelling. */
function createReferenceReader(indexes, fieldNames) {
  const referencesByText = new Map();
  return cells => {
    const texts = fieldNames.map(name => cells[indexes[name]] ?? '');
    const text = texts.join('\n');
    if (!referencesByText.has(text)) {
      referencesByText.set(text, createReference(...texts));
    }
    return referencesByText.get(text);
  };
}

export function createVehicleReader(indexes) {
  return createReferenceReader(indexes, ['vehicleId', 'vehicleName', 'vin']);
}

export function createNetworkReader(indexes) {
  return createReferenceReader(indexes, ['networkId', 'networkName']);
}

function listByName(records, name) {
  return name ? records.filter(record => getNameKey(record.name) === getNameKey(name)) : [];
}

/** Adds `isNameShared` to each: a name that two of the file's vehicles have identifies neither. */
export function markSharedNames(references) {
  const namedReferences = references.filter(reference => reference.name);
  const groups = groupBy(namedReferences, reference => getNameKey(reference.name));
  return references.map(reference => ({
    ...reference,
    isNameShared: reference.name !== null && groups.get(getNameKey(reference.name)).length > 1,
  }));
}

/** Returns undefined unless exactly one of `vehicles` fits, by id, VIN or name. */
export function findReferencedVehicle({ id, name, vin, isNameShared }, vehicles) {
  const candidateLists = [
    vehicles.filter(vehicle => vehicle.id === id),
    vehicles.filter(vehicle => vin && vehicle.vin === vin),
    isNameShared ? [] : listByName(vehicles, name),
  ];
  const candidates = candidateLists.find(list => list.length > 0);
  return candidates?.length === 1 ? candidates[0] : undefined;
}

export function findReferencedNetwork({ id, name }, networks) {
  const shortName = name?.replace(/^(tesla )?superchargers?$/i, 'Tesla');
  return (
    networks.find(network => network.id === id) ??
    listByName(networks, name)[0] ??
    listByName(networks, shortName)[0]
  );
}
