import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { CAMERA_ANIMATION_MS, interpolateCamera, type Camera } from '../camera.ts';

interface CameraControl {
  camera: Camera;
  /** Includes changes that have not rendered yet; several gesture events can arrive within one frame. */
  getCamera: () => Camera;
  setCamera: (camera: Camera) => void;
  animateCamera: (target: Camera) => void;
}

/** Follows `defaultCamera`, which changes with the layout, until the camera is first moved. */
export function useCamera(defaultCamera: Camera): CameraControl {
  const [movedCamera, setMovedCamera] = useState<Camera | null>(null);
  const latestCamera = useRef<Camera | null>(null);
  const animationFrameId = useRef(0);
  const isMotionReduced = useReducedMotion();

  useEffect(() => () => cancelAnimationFrame(animationFrameId.current), []);

  function getCamera(): Camera {
    return latestCamera.current ?? defaultCamera;
  }

  function setCamera(camera: Camera): void {
    cancelAnimationFrame(animationFrameId.current);
    latestCamera.current = camera;
    setMovedCamera(camera);
  }

  function animateCamera(target: Camera): void {
    const origin = getCamera();
    const startTimeMs = Date.now();

    function renderFrame(): void {
      const progress = (Date.now() - startTimeMs) / CAMERA_ANIMATION_MS;
      if (isMotionReduced || progress >= 1) return setCamera(target);
      setCamera(interpolateCamera(origin, target, 1 - (1 - progress) ** 3));
      animationFrameId.current = requestAnimationFrame(renderFrame);
    }

    renderFrame();
  }

  return { camera: movedCamera ?? defaultCamera, getCamera, setCamera, animateCamera };
}
