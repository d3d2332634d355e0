import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { LoadingState, Section } from '../../../components';
import { useAppDispatch, useAppSelector, useServices, useToday } from '../../../hooks';
import { refreshFeed, selectFeed } from '../../../store/feed';
import { FeedCards } from './FeedCards';
import { FeedMessage } from './FeedMessage';

export const FeedSection = () => {
  const dispatch = useAppDispatch();
  const { system } = useServices();
  const today = useToday();
  const { cache, status } = useAppSelector(selectFeed);

  useFocusEffect(
    useCallback(() => {
      dispatch(refreshFeed());
      return system.addForegroundListener(() => dispatch(refreshFeed()));
    }, [dispatch, system]),
  );

  const latestDay = cache?.cards[0]?.publishedAt ?? today;
  return (
    <Section title={latestDay < today ? 'Latest' : 'New today'}>
      {cache && <FeedCards cache={cache} />}
      {!cache && status !== 'failed' && <LoadingState label="Loading the feed" />}
      {!cache && status === 'failed' && (
        <FeedMessage
          title="Feed unavailable offline"
          message="New products and videos appear here once you are online."
        />
      )}
    </Section>
  );
};
