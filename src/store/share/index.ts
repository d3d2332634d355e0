export {
  copyPost,
  GROUP_SHARING,
  saveShareImage,
  shareImage,
  shareToGroup,
  storedPostFormat,
} from './share-actions';
export { shareEndpoints, type ShareImage } from './share-endpoints';
