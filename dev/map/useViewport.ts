import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {Easing} from 'react-native';
import type {Coordinates} from '../../domain/rules/geo';
import {
  CAMERA_ANIMATION_MS,
  STREET_ZOOM,
} from '../../src/platform/maps/mapStyle';
import {type Camera, toMercator, type Viewport} from './projection';

const easeOut = Easing.out(Easing.cubic);

export interface ViewportController {
  viewport: Viewport;
  updateViewport(getChange: (current: Viewport) => Partial<Viewport>): void;
  animateCamera(target: Camera): void;
  stopAnimation(): void;
}

function interpolateCamera(from: Camera, to: Camera, fraction: number): Camera {
  const interpolateField = (key: keyof Camera): number =>
    from[key] * (1 - fraction) + to[key] * fraction;
  return {
    x: interpolateField('x'),
    y: interpolateField('y'),
    zoom: interpolateField('zoom'),
  };
}

/** Follows `center` and `zoom`. Without `zoom`, it opens at `STREET_ZOOM` and keeps the user's zoom. */
export function useViewport(
  {lat, lng}: Coordinates,
  zoom?: number,
): ViewportController {
  const [viewport, setViewport] = useState<Viewport>({
    ...toMercator({lat, lng}),
    zoom: zoom ?? STREET_ZOOM,
    width: 0,
    height: 0,
  });
  const frameIdRef = useRef(0);

  const updateViewport: ViewportController['updateViewport'] = getChange =>
    setViewport(current => ({...current, ...getChange(current)}));

  function stopAnimation(): void {
    cancelAnimationFrame(frameIdRef.current);
  }

  function animateCamera(target: Camera): void {
    const startTime = Date.now();
    function renderFrame(): void {
      const progress = Math.min(
        1,
        (Date.now() - startTime) / CAMERA_ANIMATION_MS,
      );
      updateViewport(() =>
        interpolateCamera(viewport, target, easeOut(progress)),
      );
      if (progress < 1) {
        frameIdRef.current = requestAnimationFrame(renderFrame);
      }
    }
    stopAnimation();
    renderFrame();
  }

  const syncCameraToProps = useEffectEvent(() => {
    const target = {...toMercator({lat, lng}), zoom: zoom ?? viewport.zoom};
    if (
      target.x !== viewport.x ||
      target.y !== viewport.y ||
      target.zoom !== viewport.zoom
    ) {
      animateCamera(target);
    }
  });

  useEffect(() => {
    syncCameraToProps();
    return stopAnimation;
  }, [lat, lng, zoom]);

  return {viewport, updateViewport, animateCamera, stopAnimation};
}
