import type { ReactElement } from 'react';

import { useFormatters } from '../../../i18n';
import type { DriverStop } from '../../../store/api';
import { joinParts } from '../../shared';
import { Fact, FactRow } from '../Fact';
import { useTravel } from '../useTravel';

/** The trip to a stop that the driver has not reached, and the stop's delivery window. */
export function StopTravelFacts({ stop }: { stop: DriverStop }): ReactElement | null {
  const travel = useTravel(stop);
  const windowText = useFormatters().formatWindow(stop.window_start, stop.window_end);
  const isAhead = stop.status === 'pending' || stop.status === 'underway';
  const travelText = isAhead && travel ? joinParts(travel.distanceText, travel.durationText) : undefined;

  if (!travelText && !windowText) return null;
  return (
    <FactRow>
      {travelText && <Fact icon="map-marker-distance" text={travelText} isEmphasized />}
      {windowText && <Fact icon="clock-outline" text={windowText} isEmphasized />}
    </FactRow>
  );
}
