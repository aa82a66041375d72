import { radii } from '../../constants/tokens';
import { getErrorMessage, hasErrorCode } from '../../services/apiError';
import { Card } from '../common/Card';
import { ErrorPlaceholder } from '../common/ErrorPlaceholder';
import { NotFoundPlaceholder } from '../common/NotFoundPlaceholder';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { ListSkeleton } from '../lists/ListSkeleton';
import { ScrollScreen } from './ScrollScreen';
import { StackHeader } from './StackHeader';

interface RecordFallbackProps {
  title: string;
  /** The kind of record in the member's words, such as `plan`. */
  noun: string;
  query: { error?: unknown; refetch: () => unknown };
}

/** Returns whether the record was deleted or is closed to the member, whatever is cached. */
export function isRecordUnavailable(error: unknown): boolean {
  return hasErrorCode(error, 'not_found', 'forbidden');
}

/** A detail screen without its record: loading, failed or not found. */
export function RecordFallback({ title, noun, query }: RecordFallbackProps) {
  const header = <StackHeader title={title} />;

  if (query.error) {
    return (
      <ScrollScreen header={header}>
        {isRecordUnavailable(query.error) ? (
          <NotFoundPlaceholder noun={noun} />
        ) : (
          <ErrorPlaceholder
            message={getErrorMessage(query.error)}
            onRetry={async () => query.refetch()}
          />
        )}
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen
      header={header}
      summary={
        <Card aria-hidden>
          <Skeleton>
            <SkeletonBlock width="40%" />
            <SkeletonBlock width="60%" height={28} />
            <SkeletonBlock height={96} borderRadius={radii.control} />
          </Skeleton>
        </Card>
      }
    >
      <ListSkeleton rowCount={3} />
    </ScrollScreen>
  );
}
