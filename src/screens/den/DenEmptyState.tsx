import type { Category, ItemStatus } from '@third-pass/protocol';
import { EmptyState } from '../../components';
import { getCategoryNoun } from '../../domain/categories';

type Props = { category: Category; status: ItemStatus; isSearching: boolean; itemCount: number };

export const DenEmptyState = ({ category, status, isSearching, itemCount }: Props) => {
  const plural = getCategoryNoun(category, 'plural');
  if (isSearching)
    return (
      <EmptyState
        art="bowl"
        title="Nothing in your den matches"
        message="Try a brand, a name, a tag or a word from your notes."
      />
    );
  if (status === 'archived')
    return (
      <EmptyState
        art={category}
        title={`No archived ${plural}`}
        message="Archive what you have lent out or no longer own. Its shaves stay in your log."
      />
    );
  if (itemCount > 0)
    return (
      <EmptyState
        art={category}
        title={`All your ${plural} are archived`}
        message="Unarchive one, or add another."
      />
    );
  return <EmptyState art={category} title={`No ${plural} yet — add your first`} />;
};
