import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { contentStyles } from '../../components/contentStyles';
import { Screen } from '../../components/Screen';
import { isValidMessageText } from '../../domain/messageText';
import { useFormatters } from '../../hooks/useFormatters';
import { editDraft, sendDraft } from '../../store/messages/draftSlice';
import {
  selectDraft,
  selectDraftWarehouse,
  selectLastSentMessage,
} from '../../store/messages/selectors';
import { spacing } from '../../theme';
import { LastSentMessage } from './LastSentMessage';
import { MessageField } from './MessageField';
import { WarehouseSelect } from './WarehouseSelect';
import { WarehouseSheet } from './WarehouseSheet';

export function SendMessageScreen() {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const dispatch = useDispatch();
  const { text, isSending, error } = useSelector(selectDraft);
  const warehouse = useSelector(selectDraftWarehouse);
  const lastSentMessage = useSelector(selectLastSentMessage);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  function sendMessage() {
    Keyboard.dismiss();
    dispatch(sendDraft());
  }

  const footer = (
    <View style={styles.footer}>
      {error && (
        <Banner
          isInline
          tone="error"
          icon="alert-circle"
          text={`${t('sendMessage.failed')}\n${formatError(error)}`}
        />
      )}
      <Button
        icon="send"
        label={
          isSending
            ? t('sendMessage.sending')
            : t('sendMessage.send', { warehouseCode: warehouse.code })
        }
        isBusy={isSending}
        disabled={!isValidMessageText(text)}
        onPress={sendMessage}
      />
    </View>
  );
  const sheet = isSheetOpen && (
    <WarehouseSheet
      selectedId={warehouse.id}
      onClose={() => setIsSheetOpen(false)}
    />
  );

  return (
    <Screen title={t('sendMessage.title')} footer={footer} sheet={sheet}>
      <ScrollView
        keyboardShouldPersistTaps="always"
        contentContainerStyle={contentStyles.form}
      >
        <View style={styles.fields}>
          <WarehouseSelect
            warehouse={warehouse}
            disabled={isSending}
            onPress={openSheet}
          />
          <MessageField
            value={text}
            readOnly={isSending}
            onChangeText={newText => dispatch(editDraft({ text: newText }))}
          />
        </View>
        {lastSentMessage && (
          <LastSentMessage
            message={lastSentMessage}
            selectedWarehouseId={warehouse.id}
          />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
  footer: { gap: spacing.sm },
});
