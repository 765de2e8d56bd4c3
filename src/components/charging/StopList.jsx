import StopRow from './StopRow';
import useFormatter from '../../hooks/useFormatter';
import useNetworks from '../../hooks/useNetworks';
import { useGetStopPagesInfiniteQuery } from '../../store/stopEndpoints';
import { getNetworkOptions } from '../../utils/networkOptions';
import { joinDetails } from '../../utils/text';
import SelectChip from '../common/SelectChip';
import FilterBar from '../lists/FilterBar';
import MonthList from '../lists/MonthList';

/** The filter bar and the list of charging stops. */
export default function StopList({ listFilter, bottomClearance }) {
  const { currency, formatEnergy, formatAmounts } = useFormatter();
  const { listNetworksWith } = useNetworks();
  const query = useGetStopPagesInfiniteQuery({ filter: listFilter.filter, currency });
  const { networkId } = listFilter.selection;

  return (
    <>
      <FilterBar listFilter={listFilter} searchLabel="Search charges">
        <SelectChip
          title="Network"
          emptyLabel="Network"
          options={[
            { value: null, label: 'All networks' },
            ...getNetworkOptions(listNetworksWith(networkId)),
          ]}
          value={networkId}
          onChange={value => listFilter.updateSelection({ networkId: value })}
        />
      </FilterBar>
      <MonthList
        query={query}
        listFilter={listFilter}
        bottomClearance={bottomClearance}
        emptyState={{
          icon: 'lightning-bolt',
          title: 'No charges yet',
          message: 'Log a charge at home or on the road to see what your energy costs.',
        }}
        renderRecord={stop => <StopRow stop={stop} />}
        describeTotals={({ kwh, costs }) =>
          joinDetails(formatEnergy(kwh), costs.length > 0 && formatAmounts(costs))
        }
      />
    </>
  );
}
