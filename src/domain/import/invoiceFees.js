import { RowProblem } from './cellValues';

function getInvoiceKey({ vehicleId, startAt, invoiceNumber, currency }) {
  return `${vehicleId} ${startAt} ${invoiceNumber} ${currency}`;
}

/**
 * Adds each of `fees` to the stop with its start and invoice, in place. Both hold
 * `{ lineNumber, values }`. Returns the problems of fees that have no stop.
 */
export function addInvoiceFees(stops, fees) {
  if (fees.length === 0) {
    return [];
  }
  // Reversed, so that of two equal stops the first, which is the one imported, stays in the map.
  const stopsByInvoice = new Map(
    stops.map(({ values }) => [getInvoiceKey(values), values]).reverse(),
  );
  const addedFeeKeys = new Set();
  const problems = [];

  for (const { lineNumber, values: fee } of fees) {
    const stop = stopsByInvoice.get(getInvoiceKey(fee));
    // Two overlapping exports in one file repeat a fee.
    const feeKey = `${getInvoiceKey(fee)} ${fee.invoiceItem} ${fee.cost}`;
    if (!stop) {
      problems.push({ lineNumber, ...new RowProblem('FEE_WITHOUT_CHARGE') });
    } else if (Number.isFinite(fee.cost) && !addedFeeKeys.has(feeKey)) {
      addedFeeKeys.add(feeKey);
      stop.cost = (stop.cost ?? 0) + fee.cost;
    }
  }
  return problems;
}
