/** What the People screen passes to the list under each of its segments. */
export interface SegmentProps {
  /** The debounced, trimmed text of the search field. */
  query: string;
  onClearQuery: () => void;
  onFocusSearch: () => void;
}
