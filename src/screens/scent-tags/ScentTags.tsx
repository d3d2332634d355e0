import { useState } from 'react';
import { EmptyState, MenuRow, QueryBoundary, Screen } from '../../components';
import { useQuery } from '../../hooks';
import { denEndpoints } from '../../store/den';
import { formatCount } from '../../utils/format';
import { TagSheet } from './TagSheet';

export const ScentTags = () => {
  const query = useQuery(denEndpoints.listTags);
  const [editedLabel, setEditedLabel] = useState<string | null>(null);

  return (
    <Screen title="Scent tags">
      <QueryBoundary query={query}>
        {(tags) =>
          tags.length === 0 ? (
            <EmptyState
              art="scentOil"
              title="No scent tags yet"
              message="Create one while you add or edit a soap, splash or fragrance."
            />
          ) : (
            tags.map(({ label, itemCount }) => (
              <MenuRow
                key={label}
                label={label}
                detail={formatCount(itemCount, 'item')}
                onPress={() => setEditedLabel(label)}
              />
            ))
          )
        }
      </QueryBoundary>
      {editedLabel !== null && (
        <TagSheet label={editedLabel} onClose={() => setEditedLabel(null)} />
      )}
    </Screen>
  );
};
