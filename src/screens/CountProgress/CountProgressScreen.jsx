import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Screen } from '../../components/Screen';
import { useFormatters } from '../../hooks/useFormatters';
import { selectIsCommandRunning } from '../../store/countProgress/selectors';
import {
  requestReport,
  setIsProgressOpen,
  startNewCount,
} from '../../store/countProgress/slice';
import { selectCanCallServer } from '../../store/session/selectors';
import { selectCurrentWarehouse } from '../../store/warehouses/selectors';
import { ProgressContent } from './ProgressContent';

export function CountProgressScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const warehouse = useSelector(selectCurrentWarehouse).code;
  const [isConfirming, setIsConfirming] = useState(false);

  useFocusEffect(
    useCallback(() => {
      dispatch(setIsProgressOpen(true));
      return () => dispatch(setIsProgressOpen(false));
    }, [dispatch]),
  );

  function handleConfirm() {
    setIsConfirming(false);
    dispatch(startNewCount());
  }

  return (
    <Screen
      title={t('countProgress.title', { warehouse })}
      footer={<ReportButton />}
      sheet={
        isConfirming && (
          <ConfirmSheet
            icon="restart"
            tone="warning"
            title={t('countProgress.newCountTitle', { warehouse })}
            text={t('countProgress.newCountText')}
            confirmLabel={t('countProgress.newCountConfirm')}
            onConfirm={handleConfirm}
            onClose={() => setIsConfirming(false)}
          />
        )
      }
    >
      <ProgressContent onStartCount={() => setIsConfirming(true)} />
    </Screen>
  );
}

function ReportButton() {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const { decimalSign } = useFormatters();
  const canCallServer = useSelector(selectCanCallServer);
  const isBusy = useSelector(state => selectIsCommandRunning(state, 'report'));

  function handlePress() {
    const utcOffsetMinutes = -new Date().getTimezoneOffset();
    dispatch(
      requestReport({ language: i18n.language, decimalSign, utcOffsetMinutes }),
    );
  }

  return (
    <Button
      variant="secondary"
      icon="email-outline"
      label={t('countProgress.emailReport')}
      disabled={!canCallServer}
      isBusy={isBusy}
      onPress={handlePress}
    />
  );
}
