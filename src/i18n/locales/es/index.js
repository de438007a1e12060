import binPicker from './binPicker.json';
import bookingReview from './bookingReview.json';
import common from './common.json';
import corrections from './corrections.json';
import countProgress from './countProgress.json';
import errors from './errors.json';
import itemSearch from './itemSearch.json';
import keypad from './keypad.json';
import menu from './menu.json';
import moveStock from './moveStock.json';
import notifications from './notifications.json';
import outbox from './outbox.json';
import previousBookings from './previousBookings.json';
import scanner from './scanner.json';
import sendMessage from './sendMessage.json';
import settings from './settings.json';
import signIn from './signIn.json';
import stockTake from './stockTake.json';
import warehousePicker from './warehousePicker.json';

export default {
  common,
  errors,
  menu,
  signIn,
  warehousePicker,
  binPicker,
  stockTake,
  keypad,
  scanner,
  itemSearch,
  bookingReview,
  outbox,
  previousBookings,
  corrections,
  moveStock,
  notifications,
  sendMessage,
  settings,
  countProgress,
};
