import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { DiscardSheet } from '../../components/bookings/DiscardSheet';
import { Button } from '../../components/Button';
import { contentStyles } from '../../components/contentStyles';
import { Screen } from '../../components/Screen';
import { Tabs } from '../../components/Tabs';
import { retryBookings } from '../../store/outbox/actions';
import {
  selectDiscardPrompt,
  selectOutboxEntriesByFilter,
} from '../../store/outbox/selectors';
import { endPostponement } from '../../store/session/slice';
import { BookAnywaySheet } from './BookAnywaySheet';
import { NoBookings } from './NoBookings';
import { OutboxCard } from './OutboxCard';
import { selectNeedsSignIn, selectRetryableLocalIds } from './selectors';

const TAB_LABEL_KEYS = {
  all: 'outbox.tabs.all',
  pending: 'outbox.tabs.pending',
  failed: 'outbox.tabs.failed',
};

export function OutboxScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const entriesByFilter = useSelector(selectOutboxEntriesByFilter);
  const retryableLocalIds = useSelector(selectRetryableLocalIds);
  const discardPrompt = useSelector(selectDiscardPrompt);
  const needsSignIn = useSelector(selectNeedsSignIn);
  const [filter, setFilter] = useState('all');
  const [bookingToForce, setBookingToForce] = useState(null);
  const isEmpty = entriesByFilter.all.length === 0;

  function renderSheet() {
    if (bookingToForce) {
      return (
        <BookAnywaySheet
          booking={bookingToForce}
          onClose={() => setBookingToForce(null)}
        />
      );
    }
    return discardPrompt && <DiscardSheet prompt={discardPrompt} />;
  }

  function renderFooter() {
    if (needsSignIn && !isEmpty) {
      return (
        <Button
          icon="login"
          label={t('outbox.signIn')}
          onPress={() => dispatch(endPostponement())}
        />
      );
    }
    return (
      retryableLocalIds.size > 0 && (
        <Button
          icon="refresh"
          label={t('outbox.retryAll')}
          onPress={() => dispatch(retryBookings([...retryableLocalIds]))}
        />
      )
    );
  }

  return (
    <Screen
      title={t('outbox.title')}
      footer={renderFooter()}
      sheet={renderSheet()}
    >
      {!isEmpty && (
        <Tabs
          tabs={Object.entries(entriesByFilter).map(([key, entries]) => ({
            key,
            label: t(TAB_LABEL_KEYS[key]),
            count: entries.length,
          }))}
          selectedKey={filter}
          onSelect={setFilter}
        />
      )}
      {entriesByFilter[filter].length === 0 ? (
        <NoBookings filter={isEmpty ? 'all' : filter} />
      ) : (
        <FlatList
          key={filter}
          data={entriesByFilter[filter]}
          keyExtractor={({ booking }) => String(booking.sequence)}
          keyboardShouldPersistTaps="always"
          contentContainerStyle={contentStyles.list}
          windowSize={5}
          renderItem={({ item: entry }) => (
            <OutboxCard
              entry={entry}
              isRetryable={retryableLocalIds.has(entry.booking.localId)}
              onBookAnyway={setBookingToForce}
            />
          )}
        />
      )}
    </Screen>
  );
}
