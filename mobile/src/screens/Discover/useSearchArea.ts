import { getDistanceM, type Point } from '@sidelight/contracts';
import { useEffect, useMemo } from 'react';
import { useAddressLookup } from '../../api/geo.ts';
import { canReadPosition } from '../../device/location/locationAdapter.ts';
import { useDevicePosition } from '../../hooks/useDevicePosition.ts';
import { useLocationAccess } from '../../hooks/useLocationAccess.ts';
import { recordLocationPrompt, setDeviceArea, useDiscoverStore, type SearchArea } from '../../stores/discoverStore.ts';

/** A smaller movement keeps the search area, and with it the list and its scroll position. */
const MIN_AREA_CHANGE_M = 300;

/** About 100 m, since a search does not need the exact position. */
function roundPoint({ lat, lng }: Point): Point {
  return { lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) };
}

/** The selected city, else the phone's surroundings. Undefined while loading; null when the user must pick a city. */
export function useSearchArea(): SearchArea | null | undefined {
  const { city, deviceArea, hasPromptedForLocation } = useDiscoverStore();
  const { permission, position, isLocating, requestPosition } = useDevicePosition();
  const hasLocationAccess = canReadPosition(useLocationAccess());

  const point = useMemo(() => position && roundPoint(position), [position]);
  const hasMoved = point !== null && (!deviceArea || getDistanceM(deviceArea, point) >= MIN_AREA_CHANGE_M);
  const newPoint = !city && hasMoved ? point : null;
  const { data: address } = useAddressLookup(newPoint);

  // The area follows the phone only after a response, so that offline it stays the one whose walks are cached.
  useEffect(() => {
    if (newPoint && address) setDeviceArea({ ...newPoint, name: address.city });
  }, [newPoint, address]);

  const isFirstPrompt = permission === 'promptable' && !hasPromptedForLocation;
  useEffect(() => {
    if (!isFirstPrompt) return;
    recordLocationPrompt();
    void requestPosition();
  }, [isFirstPrompt, requestPosition]);

  if (city) return city;
  if (hasLocationAccess && deviceArea) return deviceArea;
  if (point) return { ...point, name: null };
  return isLocating ? undefined : null;
}
