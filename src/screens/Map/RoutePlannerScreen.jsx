import { skipToken } from '@reduxjs/toolkit/query';

import Skeleton from '../../components/common/Skeleton';
import LookupError from '../../components/map/LookupError';
import MapLayout from '../../components/map/MapLayout';
import PositionStatus from '../../components/map/PositionStatus';
import ReadError from '../../components/map/ReadError';
import SheetHeader from '../../components/map/SheetHeader';
import SheetMessage from '../../components/map/SheetMessage';
import PlanFigures from '../../components/planner/PlanFigures';
import PlanSheet from '../../components/planner/PlanSheet';
import RouteEndsCard from '../../components/planner/RouteEndsCard';
import RouteStationList from '../../components/planner/RouteStationList';
import useChargingPlan from '../../hooks/useChargingPlan';
import usePinSelection from '../../hooks/usePinSelection';
import useRouteMap from '../../hooks/useRouteMap';
import useStartLocation from '../../hooks/useStartLocation';
import useVehicles from '../../hooks/useVehicles';
import { useGetRouteQuery } from '../../store/lookupEndpoints';

const SHEET_RATIOS = { message: 0.3, position: 0.42, plan: 0.54 };
const SEARCH_TITLES = { origin: 'Starting point', destination: 'Destination' };

function pickPosition({ lat, lng }) {
  return { lat, lng };
}

/**
 * Params, all optional: `origin` and `destination` as `{ name, lat, lng }`, `vehicleId`, and
 * `overrides`, the plan's assumptions that the person entered.
 */
export default function RoutePlannerScreen({ navigation, route: { name, params = {} } }) {
  const { destination, overrides } = params;
  const { activeVehicles, defaultVehicle } = useVehicles();
  const vehicle = activeVehicles.find(({ id }) => id === params.vehicleId) ?? defaultVehicle;
  const position = useStartLocation(params.origin);
  const origin = position.location;
  const query = useGetRouteQuery(
    origin && destination
      ? { origin: pickPosition(origin), destination: pickPosition(destination) }
      : skipToken,
  );
  const route = query.currentData;
  const { assumptions, plan, failedQuery } = useChargingPlan({ route, vehicle, overrides });
  const { stations, map } = useRouteMap({
    origin,
    destination,
    route,
    connectors: vehicle?.connectors,
    stops: plan?.stops,
  });
  const { selectedItems: selectedStations, mapProps, closeAction } = usePinSelection(stations);
  const isOriginNeeded = !origin && Boolean(destination || position.isDenied);
  const isLoaded = Boolean(route && (plan || !vehicle));

  function openSearch(paramName) {
    const title = SEARCH_TITLES[paramName];
    const near = origin ?? destination;
    navigation.navigate('LocationSearch', { title, returnRoute: name, paramName, near });
  }

  function createSearchAction(label, paramName) {
    return { label, icon: 'magnify', onPress: () => openSearch(paramName) };
  }

  // The battery level and the efficiency belong to one vehicle; the reserve is the driver's.
  function changeVehicle(vehicleId) {
    if (vehicleId !== vehicle.id) {
      navigation.setParams({ vehicleId, overrides: { reservePct: assumptions.reservePct } });
    }
  }

  function openAssumptions() {
    navigation.navigate('PlanAssumptions', { vehicleId: vehicle.id, assumptions, overrides });
  }

  function getSheetRatio() {
    if (isOriginNeeded) {
      return SHEET_RATIOS.position;
    }
    return destination && !query.isError ? SHEET_RATIOS.plan : SHEET_RATIOS.message;
  }

  function renderHeader() {
    if (selectedStations) {
      return <SheetHeader title="On your route" closeAction={closeAction} />;
    }
    return isLoaded && <PlanFigures {...{ route, plan, assumptions, vehicle }} />;
  }

  function renderSheet() {
    if (isOriginNeeded) {
      const searchAction = createSearchAction('Choose a starting point', 'origin');
      return <PositionStatus position={position} searchAction={searchAction} />;
    }
    if (!destination) {
      return (
        <SheetMessage
          icon="sign-direction"
          title="Where to?"
          message="See the energy a drive takes, where to charge and what it will cost."
          action={createSearchAction('Choose a destination', 'destination')}
        />
      );
    }
    if (query.isError && !query.isFetching) {
      const changeAction = createSearchAction('Change destination', 'destination');
      return <LookupError query={query} changeAction={changeAction} />;
    }
    if (failedQuery) {
      return <ReadError query={failedQuery} />;
    }
    if (!isLoaded) {
      return <Skeleton rowCount={3} isInset />;
    }
    return selectedStations ? (
      <RouteStationList stations={selectedStations} />
    ) : (
      <PlanSheet
        {...{ origin, destination, vehicle, plan, assumptions, stations }}
        onVehicleChange={changeVehicle}
        onAdjust={openAssumptions}
      />
    );
  }

  return (
    <MapLayout
      map={{ ...map, ...mapProps }}
      controls={
        <RouteEndsCard
          origin={origin}
          destination={destination}
          onSearch={openSearch}
          onSwap={() => navigation.setParams({ origin: destination, destination: origin })}
        />
      }
      sheetRatio={getSheetRatio()}
      sheetHeader={renderHeader()}
    >
      {renderSheet()}
    </MapLayout>
  );
}
