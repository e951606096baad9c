import { useEffect, useEffectEvent, useLayoutEffect, useMemo, useRef, type ReactElement } from 'react';
import { GridBackdrop } from '../../../mobile/src/device/map/plain/GridBackdrop.tsx';
import { usePlainMap } from '../../../mobile/src/device/map/plain/plainMapContext.ts';
import { drawStreets, selectVisibleStreets } from './drawStreetMap.ts';
import { loadStreetMap, useStreetMapStore } from './streetMapStore.ts';

const WHEEL_PIXELS_PER_ZOOM_LEVEL = 300;
/** A browser reports a trackpad's pinch as small wheel movements with `ctrlKey` set. */
const PINCH_PIXELS_PER_ZOOM_LEVEL = 60;

/** Draws Gothenburg's streets behind the plain map, or a grid elsewhere, and zooms with the mouse wheel. */
export function StreetBackdrop(): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const streetMap = useStreetMapStore((state) => state.streetMap);
  const { camera, viewport, applyZoomStep } = usePlainMap();
  const visibleStreets = useMemo(
    () => streetMap && selectVisibleStreets(streetMap, camera, viewport),
    [streetMap, camera, viewport],
  );
  const { width, height } = viewport;
  const pixelRatio = window.devicePixelRatio;

  const handleWheel = useEffectEvent((event: WheelEvent) => {
    event.preventDefault();
    const { left, top } = (event.currentTarget as HTMLElement).getBoundingClientRect();
    const zoomChange = -event.deltaY / (event.ctrlKey ? PINCH_PIXELS_PER_ZOOM_LEVEL : WHEEL_PIXELS_PER_ZOOM_LEVEL);
    applyZoomStep(2 ** zoomChange, { x: event.clientX - left, y: event.clientY - top });
  });

  useEffect(() => void loadStreetMap(), []);

  useEffect(() => {
    // The listener is on the whole map, so that the wheel also works over a marker.
    const mapElement = canvasRef.current?.closest<HTMLElement>('[role=group]');
    const listener = (event: WheelEvent): void => handleWheel(event);
    mapElement?.addEventListener('wheel', listener, { passive: false });
    return () => mapElement?.removeEventListener('wheel', listener);
  }, []);

  useLayoutEffect(() => {
    const context = canvasRef.current?.getContext('2d');
    if (!context || !visibleStreets) return;
    context.reset();
    context.scale(pixelRatio, pixelRatio);
    drawStreets(context, visibleStreets);
  }, [visibleStreets, pixelRatio]);

  return (
    <>
      {visibleStreets?.roads.length === 0 && <GridBackdrop />}
      <canvas
        ref={canvasRef}
        aria-hidden
        width={width * pixelRatio}
        height={height * pixelRatio}
        style={{ position: 'absolute', width, height }}
      />
    </>
  );
}
