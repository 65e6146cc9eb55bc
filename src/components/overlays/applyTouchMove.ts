const MAX_SCALE = 4;

export interface TouchPoint {
  x: number;
  y: number;
}

/** x and y are the offset of the photo's centre from the frame's. */
export const INITIAL_PHOTO_TRANSFORM = { scale: 1, x: 0, y: 0 };
type PhotoTransform = typeof INITIAL_PHOTO_TRANSFORM;

function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

/** Returns 1 for a single point, so that a drag keeps the scale. */
function measureSpan([first, second]: TouchPoint[]): number {
  return first && second ? Math.max(1, Math.hypot(first.x - second.x, first.y - second.y)) : 1;
}

function calculateCenter(points: TouchPoint[], axis: keyof TouchPoint): number {
  return points.reduce((sum, point) => sum + point[axis], 0) / points.length;
}

/** Returns the transform after the touches moved from previousPoints to points. */
export function applyTouchMove(
  transform: PhotoTransform,
  previousPoints: TouchPoint[],
  points: TouchPoint[],
  frame: { width: number; height: number },
): PhotoTransform {
  if (points.length === 0 || points.length !== previousPoints.length) {
    return transform;
  }
  const spanRatio = measureSpan(points) / measureSpan(previousPoints);
  const scale = clampValue(transform.scale * spanRatio, 1, MAX_SCALE);

  function calculateOffset(axis: keyof TouchPoint, frameLength: number): number {
    const distance = calculateCenter(points, axis) - calculateCenter(previousPoints, axis);
    const maxOffset = (frameLength * (scale - 1)) / 2;
    return clampValue(transform[axis] + distance, -maxOffset, maxOffset);
  }

  return { scale, x: calculateOffset('x', frame.width), y: calculateOffset('y', frame.height) };
}
