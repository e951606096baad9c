import { getDistanceM, type AddressLookup, type Place, type Point } from '@sidelight/contracts';

export interface PinLabel {
  name: string;
  address: string;
}

export interface Pin {
  point: Point;
  /** A label that was searched, typed or saved, and where. Null when the label follows the address lookup. */
  chosenLabel: (PinLabel & { origin: Point }) | null;
  /** A name that the host typed stays wherever the pin moves. */
  typedName: string | null;
}

/** A pin that moves within this distance, say to a building's entrance, is still at the chosen place. */
const SAME_PLACE_RADIUS_M = 50;

export function createPin({ lat, lng }: Point, label: PinLabel | null = null): Pin {
  const point = { lat, lng };
  return { point, chosenLabel: label && { name: label.name, address: label.address, origin: point }, typedName: null };
}

export function createPinAtPlace(place: Place): Pin {
  // A city or a pair of coordinates says where to look, but does not name a meeting point.
  if (place.category === 'city' || place.category === 'coordinates') return createPin(place);
  if (place.category !== 'street' && place.category !== 'address') return createPin(place, place);
  const address = place.address.startsWith(place.name) ? place.address : `${place.name}, ${place.address}`;
  return createPin(place, { name: '', address });
}

/** Applies what the host typed over `currentLabel`. */
export function editPinLabel(pin: Pin, currentLabel: PinLabel | null, label: PinLabel): Pin {
  const isNameChanged = label.name !== (currentLabel?.name ?? '');
  return { ...createPin(pin.point, label), typedName: isNameChanged ? label.name : pin.typedName };
}

export function movePin({ chosenLabel, typedName }: Pin, { lat, lng }: Point): Pin {
  const point = { lat, lng };
  const isSamePlace = chosenLabel !== null && getDistanceM(chosenLabel.origin, point) <= SAME_PLACE_RADIUS_M;
  return { point, chosenLabel: isSamePlace ? chosenLabel : null, typedName };
}

/** Null while the pin has no chosen label and the lookup has no result. */
export function getPinLabel({ chosenLabel, typedName }: Pin, lookup: AddressLookup | undefined): PinLabel | null {
  if (chosenLabel) return { name: chosenLabel.name, address: chosenLabel.address };
  if (!lookup) return null;
  const { placeName, address } = lookup;
  const suggestedName = placeName === null || address.includes(placeName) ? '' : placeName;
  return { name: typedName ?? suggestedName, address };
}
