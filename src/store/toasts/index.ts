export { showToast, type ToastAction } from './show-toast';
export { selectToast, toastClosed } from './toast-slice';
