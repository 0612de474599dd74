import { useRef, type DOMAttributes, type MouseEvent } from 'react';

import { panCamera, zoomCamera, type Camera, type Point } from './camera';

const WHEEL_PIXELS_PER_DOUBLING = 300;
/** A pointer that moves less than this is a tap, which the marker under it handles. */
const DRAG_THRESHOLD_PIXELS = 4;

function getOffsetFromCenter(event: MouseEvent): Point {
  const bounds = event.currentTarget.getBoundingClientRect();
  return {
    x: event.clientX - bounds.left - bounds.width / 2,
    y: event.clientY - bounds.top - bounds.height / 2,
  };
}

/** Dragging pans the map. The wheel and a double click zoom it. */
export function useMapGestures(
  updateCamera: (update: (camera: Camera) => Camera) => void,
): DOMAttributes<HTMLDivElement> {
  const lastPosition = useRef<Point | null>(null);

  function zoomAtPointer(event: MouseEvent, factor: number): void {
    const anchor = getOffsetFromCenter(event);
    updateCamera((camera) => zoomCamera(camera, factor, anchor));
  }

  return {
    onPointerDown(event) {
      lastPosition.current = { x: event.clientX, y: event.clientY };
    },
    onPointerMove(event) {
      if (!lastPosition.current || event.buttons === 0) {
        lastPosition.current = null;
        return;
      }
      const offset = {
        x: event.clientX - lastPosition.current.x,
        y: event.clientY - lastPosition.current.y,
      };
      const isDragging = event.currentTarget.hasPointerCapture(event.pointerId);
      if (isDragging || Math.hypot(offset.x, offset.y) >= DRAG_THRESHOLD_PIXELS) {
        event.currentTarget.setPointerCapture(event.pointerId);
        lastPosition.current = { x: event.clientX, y: event.clientY };
        updateCamera((camera) => panCamera(camera, offset));
      }
    },
    onWheel: (event) => zoomAtPointer(event, 2 ** (-event.deltaY / WHEEL_PIXELS_PER_DOUBLING)),
    onDoubleClick: (event) => zoomAtPointer(event, 2),
  };
}
