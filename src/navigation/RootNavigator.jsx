import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSelector } from 'react-redux';

import { AisleBinsScreen } from '../screens/AisleBins/AisleBinsScreen';
import { BinPickerScreen } from '../screens/BinPicker/BinPickerScreen';
import { BookingReviewScreen } from '../screens/BookingReview/BookingReviewScreen';
import { CorrectionsScreen } from '../screens/Corrections/CorrectionsScreen';
import { CountProgressScreen } from '../screens/CountProgress/CountProgressScreen';
import { ItemSearchScreen } from '../screens/ItemSearch/ItemSearchScreen';
import { MoveStockScreen } from '../screens/MoveStock/MoveStockScreen';
import { NotificationsScreen } from '../screens/Notifications/NotificationsScreen';
import { OutboxScreen } from '../screens/Outbox/OutboxScreen';
import { PreviousBookingsScreen } from '../screens/PreviousBookings/PreviousBookingsScreen';
import { ScannerTestScreen } from '../screens/ScannerTest/ScannerTestScreen';
import { SendMessageScreen } from '../screens/SendMessage/SendMessageScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { StockTakeScreen } from '../screens/StockTake/StockTakeScreen';
import { WarehousePickerScreen } from '../screens/WarehousePicker/WarehousePickerScreen';
import { selectIsMotionReduced } from '../store/device/selectors';
import { selectHasPreviousBookings } from '../store/outbox/selectors';
import { selectOwnerKey } from '../store/session/selectors';
import {
  selectCurrentBinId,
  selectCurrentWarehouseId,
} from '../store/warehouses/selectors';
import { selectHomeRouteName } from './selectHomeRouteName';
import { SelectionGuard } from './SelectionGuard';

const Stack = createNativeStackNavigator();

const GENERAL_SCREENS = {
  WarehousePicker: WarehousePickerScreen,
  Corrections: CorrectionsScreen,
  Outbox: OutboxScreen,
  Notifications: NotificationsScreen,
  Settings: SettingsScreen,
  ScannerTest: ScannerTestScreen,
};
const WAREHOUSE_SCREENS = {
  BinPicker: BinPickerScreen,
  SendMessage: SendMessageScreen,
  CountProgress: CountProgressScreen,
  AisleBins: AisleBinsScreen,
};
const BIN_SCREENS = {
  StockTake: StockTakeScreen,
  ItemSearch: ItemSearchScreen,
  BookingReview: BookingReviewScreen,
  MoveStock: MoveStockScreen,
};

function renderScreens(screens) {
  return Object.entries(screens).map(([name, component]) => (
    <Stack.Screen key={name} name={name} component={component} />
  ));
}

function renderWarehouseGuard({ children }) {
  return (
    <SelectionGuard selectId={selectCurrentWarehouseId}>
      {children}
    </SelectionGuard>
  );
}

function renderBinGuard({ children }) {
  return (
    <SelectionGuard selectId={selectCurrentBinId}>{children}</SelectionGuard>
  );
}

export function RootNavigator() {
  const ownerKey = useSelector(selectOwnerKey);
  const hasPreviousBookings = useSelector(selectHasPreviousBookings);
  const homeRouteName = useSelector(selectHomeRouteName);
  const isMotionReduced = useSelector(selectIsMotionReduced);
  const screenOptions = {
    headerShown: false,
    animation: isMotionReduced ? 'none' : 'default',
  };

  // A navigator reads `initialRouteName` only when it mounts, so each has its own key.
  if (ownerKey === null) {
    return (
      <Stack.Navigator key="signIn" screenOptions={screenOptions}>
        {renderScreens({ SignIn: SignInScreen })}
      </Stack.Navigator>
    );
  }
  if (hasPreviousBookings) {
    return (
      <Stack.Navigator key="previousBookings" screenOptions={screenOptions}>
        {renderScreens({ PreviousBookings: PreviousBookingsScreen })}
      </Stack.Navigator>
    );
  }
  return (
    <Stack.Navigator
      key="main"
      initialRouteName={homeRouteName}
      screenOptions={screenOptions}
    >
      {renderScreens(GENERAL_SCREENS)}
      <Stack.Group screenLayout={renderWarehouseGuard}>
        {renderScreens(WAREHOUSE_SCREENS)}
      </Stack.Group>
      <Stack.Group screenLayout={renderBinGuard}>
        {renderScreens(BIN_SCREENS)}
      </Stack.Group>
    </Stack.Navigator>
  );
}
