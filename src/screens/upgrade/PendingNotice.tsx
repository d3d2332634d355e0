import { Notice } from '../../components';
import { useAppSelector } from '../../hooks';
import { selectIsPurchasePending } from '../../store/premium';

export const PendingNotice = () =>
  useAppSelector(selectIsPurchasePending) && (
    <Notice message="Your payment is waiting for approval. Premium starts as soon as it goes through." />
  );
