import {getErrorMessage} from '@core/api/errorMessages';
import {useCurrentUser} from '@features/auth';
import type {LoadFilter, TabScreenProps} from '@navigation/types';
import {ErrorNotice} from '@shared/components/ErrorNotice';
import {Screen} from '@shared/components/Screen';
import {ScrollScreen} from '@shared/components/ScrollScreen';
import {useAppDispatch, useAppSelector} from '@shared/hooks/useAppStore';
import {useCurrentTime} from '@shared/hooks/useCurrentTime';

import {LoadCardSkeleton} from '../components/LoadCardSkeleton';
import {LoadFilterChips} from '../components/LoadFilterChips';
import {LoadList} from '../components/LoadList';
import {LoadsSyncBanner} from '../components/LoadsSyncBanner';
import {NoLoadsNotice} from '../components/NoLoadsNotice';
import {syncLoads} from '../services/loadSync';
import {selectAreLoadsFetched, selectLoadsError} from '../state/loadsSlice';
import {selectLoadsByFilter} from '../state/selectors';

/** The first filter is the default. A driver's starts with all of their own loads. */
const OFFICE_FILTERS: LoadFilter[] = ['needsAttention', 'stuck', 'moving', 'all'];
const DRIVER_FILTERS: LoadFilter[] = ['all', 'needsAttention', 'stuck', 'moving'];

export function LoadsScreen({navigation, route}: TabScreenProps<'Loads'>) {
  const dispatch = useAppDispatch();
  const now = useCurrentTime();
  const loadsByFilter = useAppSelector(selectLoadsByFilter);
  const isFetched = useAppSelector(selectAreLoadsFetched);
  const error = useAppSelector(selectLoadsError);
  const filters = useCurrentUser().role === 'driver' ? DRIVER_FILTERS : OFFICE_FILTERS;
  const selectedFilter = route.params?.filter ?? filters[0];
  const banner = <LoadsSyncBanner now={now} />;

  const refreshLoads = () => dispatch(syncLoads());
  const setFilter = (filter: LoadFilter) => navigation.setParams({filter});

  if (!isFetched) {
    return (
      <ScrollScreen header={banner}>
        {error ? (
          <ErrorNotice
            title="Couldn’t get your loads"
            message={getErrorMessage(error)}
            onRetry={refreshLoads}
          />
        ) : (
          <LoadCardSkeleton cardCount={4} />
        )}
      </ScrollScreen>
    );
  }
  return (
    <Screen header={banner}>
      <LoadFilterChips
        permanentFilters={filters}
        selectedFilter={selectedFilter}
        loadsByFilter={loadsByFilter}
        onSelect={setFilter}
      />
      <LoadList
        key={selectedFilter}
        loads={loadsByFilter[selectedFilter]}
        now={now}
        emptyNotice={
          <NoLoadsNotice
            filter={loadsByFilter.all.length > 0 ? selectedFilter : 'all'}
            onShowAll={() => setFilter('all')}
          />
        }
        onRefresh={refreshLoads}
      />
    </Screen>
  );
}
