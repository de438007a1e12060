import { useState } from 'react';
import { SectionList, StyleSheet } from 'react-native';

import { contentStyles } from '../../components/contentStyles';
import { SectionTitle } from '../../components/SectionTitle';
import { useFormatters } from '../../hooks/useFormatters';
import { MessageCard } from './MessageCard';
import { useNewMessageIds } from './useNewMessageIds';

function groupByDay(messages, formatDay) {
  const sections = [];
  for (const message of messages) {
    const title = formatDay(message.sentAt);
    if (sections.at(-1)?.key !== title) {
      sections.push({ key: title, data: [] });
    }
    sections.at(-1).data.push(message);
  }
  return sections;
}

export function MessageList({ messages, isLoading, onRefresh }) {
  const { formatDay } = useFormatters();
  const newIds = useNewMessageIds();
  // Only a pull shows the spinner, which would otherwise move the list on every automatic refresh.
  const [isPulled, setIsPulled] = useState(false);
  if (isPulled && !isLoading) {
    setIsPulled(false);
  }

  function handlePull() {
    onRefresh();
    setIsPulled(true);
  }

  return (
    <SectionList
      sections={groupByDay(messages, formatDay)}
      renderSectionHeader={({ section }) => (
        <SectionTitle>{section.key}</SectionTitle>
      )}
      renderItem={({ item }) => (
        <MessageCard message={item} isNew={newIds.includes(item.id)} />
      )}
      stickySectionHeadersEnabled={false}
      refreshing={isPulled}
      onRefresh={handlePull}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={[contentStyles.list, styles.content]}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingTop: 0 } });
