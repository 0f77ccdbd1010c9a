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

/** Applies `first`, then `second`. */
export function composeTransforms(first: Transform, second: Transform): Transform {
  return {
    x: first.x * second.scale + second.x,
    y: first.y * second.scale + second.y,
    scale: first.scale * second.scale,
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
