export { selectFeed } from './feed-slice';
export { readFeedState, refreshFeed } from './refresh-feed';
