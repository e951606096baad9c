import { createPlainMap } from '../../../mobile/src/device/map/plain/createPlainMap.tsx';
import { StreetBackdrop } from '../map/StreetBackdrop.tsx';

export const browserMap = createPlainMap(StreetBackdrop);
