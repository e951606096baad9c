import type { ComponentType, ReactElement } from 'react';
import type { MapAdapter, MapViewProps } from '../mapAdapter.ts';
import { PlainMapLine } from './PlainMapLine.tsx';
import { PlainMapMarker } from './PlainMapMarker.tsx';
import { PlainMapView } from './PlainMapView.tsx';

export function createPlainMap(Backdrop: ComponentType): MapAdapter {
  function MapView(props: MapViewProps): ReactElement {
    return <PlainMapView {...props} backdrop={<Backdrop />} />;
  }
  return { MapView, MapMarker: PlainMapMarker, MapLine: PlainMapLine };
}
