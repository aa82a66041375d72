import { radii } from '../../constants/tokens';
import { Card } from '../common/Card';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';

/** Takes the place of a loading summary card. The list skeleton under it announces the loading. */
export function SummarySkeleton({ contentHeight = 36 }: { contentHeight?: number }) {
  return (
    <Card aria-hidden>
      <Skeleton>
        <SkeletonBlock width="40%" />
        <SkeletonBlock width="60%" height={28} />
        <SkeletonBlock height={contentHeight} borderRadius={radii.control} />
      </Skeleton>
    </Card>
  );
}
