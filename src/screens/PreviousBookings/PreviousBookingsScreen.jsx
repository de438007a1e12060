import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';
import { useSelector } from 'react-redux';

import { BookingCard } from '../../components/bookings/BookingCard';
import { DiscardSheet } from '../../components/bookings/DiscardSheet';
import { contentStyles } from '../../components/contentStyles';
import { Screen } from '../../components/Screen';
import {
  selectArePreviousBookingsReleased,
  selectDiscardPrompt,
} from '../../store/outbox/selectors';
import { OwnerHeader } from './OwnerHeader';
import { PreviousBookingActions } from './PreviousBookingActions';
import { selectOwnerSections } from './selectOwnerSections';

export function PreviousBookingsScreen() {
  const { t } = useTranslation();
  const sections = useSelector(selectOwnerSections);
  const isReleased = useSelector(selectArePreviousBookingsReleased);
  const discardPrompt = useSelector(selectDiscardPrompt);

  return (
    <Screen
      title={t('previousBookings.title')}
      hasNavigation={false}
      footer={<PreviousBookingActions sections={sections} />}
      sheet={discardPrompt && <DiscardSheet prompt={discardPrompt} />}
    >
      <SectionList
        sections={sections}
        keyExtractor={({ booking }) => String(booking.sequence)}
        keyboardShouldPersistTaps="always"
        stickySectionHeadersEnabled={false}
        contentContainerStyle={contentStyles.list}
        windowSize={5}
        renderSectionHeader={({ section }) => <OwnerHeader section={section} />}
        renderItem={({ item: entry, section }) => (
          <BookingCard
            entry={entry}
            isHeld={!isReleased || section.isOtherTenant}
          />
        )}
      />
    </Screen>
  );
}
