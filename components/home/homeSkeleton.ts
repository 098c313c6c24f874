import type { SkeletonShape } from '../ui/Skeleton';

export const HOME_SKELETON: SkeletonShape[] = ['hero', 'twoTiles', 'rows'];
