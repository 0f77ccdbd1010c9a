export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Scales a view around its center and then translates it by `x` and `y`. */
export interface Transform extends Point {
  scale: number;
}

export const IDENTITY_TRANSFORM: Transform = { x: 0, y: 0, scale: 1 };

/** Applies `firstTransform`, then `secondTransform`. */
export function composeTransforms(
  firstTransform: Transform,
  secondTransform: Transform,
): Transform {
  return {
    x: firstTransform.x * secondTransform.scale + secondTransform.x,
    y: firstTransform.y * secondTransform.scale + secondTransform.y,
    scale: firstTransform.scale * secondTransform.scale,
  };
}

/** Scales a view of `size` around `focalPoint`, which is relative to its top left corner. */
export function createScaleTransform(scale: number, focalPoint: Point, size: Size): Transform {
  return {
    x: (focalPoint.x - size.width / 2) * (1 - scale),
    y: (focalPoint.y - size.height / 2) * (1 - scale),
    scale,
  };
}

export function toTransformStyle({ x, y, scale }: Transform): {
  transform: [{ translateX: number }, { translateY: number }, { scale: number }];
} {
  return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
}

/** The first of the `targets` nearest to `point`, if it is within `maxDistance`. */
export function findNearest<Target extends Point>(
  targets: readonly Target[],
  point: Point,
  maxDistance: number,
): Target | null {
  let nearestTarget: Target | null = null;
  let nearestDistance = maxDistance;
  for (const target of targets) {
    const distance = Math.hypot(target.x - point.x, target.y - point.y);
    if (distance < nearestDistance) [nearestTarget, nearestDistance] = [target, distance];
  }
  return nearestTarget;
}
