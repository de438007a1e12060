import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { CatalogProgress } from '../../components/CatalogProgress';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/SkeletonRows';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import { openWarehouse } from '../../store/preferences/slice';
import {
  selectIsLoadingWarehouses,
  selectWarehouses,
  selectWarehousesError,
} from '../../store/warehouses/selectors';
import { refreshWarehouses } from '../../store/warehouses/slice';
import { WarehouseList } from './WarehouseList';

export function WarehousePickerScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const openScreen = useOpenScreen();
  const warehouses = useSelector(selectWarehouses);

  useEffect(() => {
    dispatch(refreshWarehouses());
  }, [dispatch]);

  function selectWarehouse(warehouseId) {
    dispatch(openWarehouse(warehouseId));
    openScreen('BinPicker');
  }

  return (
    <Screen title={t('warehousePicker.title')}>
      {warehouses.length === 0 ? (
        <NoWarehouses />
      ) : (
        <WarehouseList warehouses={warehouses} onSelect={selectWarehouse} />
      )}
      <CatalogProgress />
    </Screen>
  );
}

function NoWarehouses() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isLoading = useSelector(selectIsLoadingWarehouses);
  const error = useSelector(selectWarehousesError);
  const checkAgain = () => dispatch(refreshWarehouses());

  if (isLoading) {
    return <SkeletonRows />;
  }
  if (error) {
    return <ErrorState error={error} onRetry={checkAgain} />;
  }
  return (
    <EmptyState
      icon="warehouse"
      title={t('warehousePicker.noWarehouses')}
      text={t('warehousePicker.noWarehousesText')}
    >
      <Button
        variant="secondary"
        icon="refresh"
        label={t('warehousePicker.checkAgain')}
        onPress={checkAgain}
      />
    </EmptyState>
  );
}
