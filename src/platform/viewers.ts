/** A viewer fills its parent. */
export interface ViewerProps {
  url: string;
  /** Read by screen readers. */
  label: string;
  onError: () => void;
}
