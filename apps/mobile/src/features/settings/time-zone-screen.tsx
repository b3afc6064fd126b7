import { listTimeZonesEndpoint, type TimeZone } from '@reach/contracts/availability';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';

import { useIsOffline } from '../../api/connection';
import { useApiPagedQuery } from '../../api/hooks';
import { useOwnProfileQuery } from '../../api/own-profile-query';
import { formatTimeZoneCity, getDeviceTimeZone } from '../../format/time-zones';
import { useStackNavigation } from '../../navigation/routes';
import { CompactHeader } from '../../ui/compact-header';
import { EmptyState } from '../../ui/empty-state';
import { OptionCard } from '../../ui/option-card';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { Skeleton } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { searchTimeZones } from './search-time-zones';
import { useUpdateProfileMutation } from './use-update-profile';

const SKELETON_ROW_COUNT = 7;

export function TimeZoneScreen(): ReactNode {
  const navigation = useStackNavigation();
  const isOffline = useIsOffline();
  const { mutate: updateProfile } = useUpdateProfileMutation();
  const currentZone = useOwnProfileQuery().data?.timeZone ?? getDeviceTimeZone();
  const query = useApiPagedQuery(listTimeZonesEndpoint, { query: {} }, { isPersisted: false });
  const [searchText, setSearchText] = useState('');
  const pages = query.data?.pages.map(({ items }) => ({ items: searchTimeZones(items, searchText, currentZone) }));

  function selectTimeZone({ name }: TimeZone): void {
    updateProfile({ timeZone: name });
    navigation.goBack();
  }

  return (
    <Screen
      layout="fixed"
      header={
        <CompactHeader title="Time zone">
          <SearchField
            label="Search time zones"
            placeholder="Search by city or region"
            value={searchText}
            onChangeText={setSearchText}
          />
        </CompactHeader>
      }
    >
      <PagedList
        key={searchText}
        query={{ ...query, data: pages && { pages } }}
        rowGap={8}
        getKey={(timeZone) => timeZone.name}
        renderItem={(timeZone) => (
          <OptionCard
            title={formatTimeZoneCity(timeZone.name)}
            subtitle={timeZone.description}
            isSelected={timeZone.name === currentZone}
            isDisabled={isOffline}
            onPress={() => selectTimeZone(timeZone)}
          />
        )}
        header={
          <Text variant="caption" color="textSecondary">
            Your hours, days off and reports follow this zone. Changing it never moves a booked call.
          </Text>
        }
        skeleton={Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <Skeleton key={index} height={68} />
        ))}
        empty={<EmptyState icon={SearchX} title="No time zones found" message="Try the nearest large city." />}
      />
    </Screen>
  );
}
