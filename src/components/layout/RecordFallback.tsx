import { getErrorMessage, isRecordUnavailable } from '../../services/apiError';
import { ErrorPlaceholder } from '../common/ErrorPlaceholder';
import { NotFoundPlaceholder } from '../common/NotFoundPlaceholder';
import { ListSkeleton } from '../lists/ListSkeleton';
import { ScrollScreen } from './ScrollScreen';
import { StackHeader } from './StackHeader';
import { SummarySkeleton } from './SummarySkeleton';

interface RecordFallbackProps {
  title: string;
  /** The kind of record in the member's words, such as `plan`. */
  noun: string;
  query: { error?: unknown; refetch: () => unknown };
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
    <ScrollScreen header={header} summary={<SummarySkeleton contentHeight={96} />}>
      <ListSkeleton rowCount={3} />
    </ScrollScreen>
  );
}
