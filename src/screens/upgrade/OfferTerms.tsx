import { View } from 'react-native';
import { LoadingState, Text } from '../../components';
import type { Offer } from '../../services/billing/billing';
import { APP_STORE } from './app-store';
import { formatOffer } from './format-offer';

type Props = { offer: Offer | undefined };

export const OfferTerms = ({ offer }: Props) => (
  // The minimum height keeps the sheet from jumping under a thumb when the price arrives.
  <View className="min-h-[84px]">
    {offer ? (
      <>
        <Text tone="mint" size="title" className="text-center">
          {formatOffer(offer)}
        </Text>
        <Text tone="sage" size="small" className="text-center">
          Renews until you cancel in {APP_STORE.name}. If you stop, you keep everything you saved.
        </Text>
      </>
    ) : (
      <LoadingState label="Getting the price" />
    )}
  </View>
);
