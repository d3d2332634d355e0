/** A web page that fills its parent. The caller checks the first `url` itself. */
export type WebPageProps = {
  url: string;
  title: string;
  /** Decides each later navigation. */
  isUrlAllowed(url: string): boolean;
  /** Reports the address of each page that has loaded. */
  onLoad(url: string): void;
  onError(): void;
};
