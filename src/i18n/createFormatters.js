import { PIECE_UNIT, QUANTITY_DECIMAL_PLACES } from '../domain/quantity';
import { findLocale } from './languages';

function isDaysAgo(date, dayCount) {
  const expectedDate = new Date();
  expectedDate.setDate(expectedDate.getDate() - dayCount);
  return date.toDateString() === expectedDate.toDateString();
}

/** Creates the functions that turn values into text. A `time` is an ISO string or a timestamp. */
export function createFormatters({ i18n, language, device }) {
  const t = i18n.getFixedT(language);
  const locale = findLocale(language, device.locales);
  const numberFormat = new Intl.NumberFormat(locale, {
    maximumFractionDigits: QUANTITY_DECIMAL_PLACES,
  });
  const timeFormat = new Intl.DateTimeFormat(locale, {
    hour: device.uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: device.uses24HourClock ? 'h23' : 'h12',
  });
  const dayFormat = new Intl.DateTimeFormat(locale, {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
  });

  function formatNumber(value) {
    return numberFormat.format(value).replace('-', '−');
  }

  function formatDifference(difference) {
    if (difference === 0) {
      return '±0';
    }
    return `${difference > 0 ? '+' : ''}${formatNumber(difference)}`;
  }

  /** Translates the piece unit. Other units are shown as the ERP names them. */
  function formatUnit(unit) {
    return unit === PIECE_UNIT ? t('common.pieceUnit') : unit;
  }

  function formatQuantity(quantity, unit) {
    return `${formatNumber(quantity)} ${formatUnit(unit)}`;
  }

  function formatTime(time) {
    return timeFormat.format(new Date(time));
  }

  function formatDay(time) {
    const date = new Date(time);
    if (isDaysAgo(date, 0)) {
      return t('common.today');
    }
    return isDaysAgo(date, 1) ? t('common.yesterday') : dayFormat.format(date);
  }

  /** Omits the day if it is today. */
  function formatDateTime(time) {
    return isDaysAgo(new Date(time), 0)
      ? formatTime(time)
      : `${formatDay(time)}, ${formatTime(time)}`;
  }

  /** Translates an error by its `code`. Without a translation, `message` is the ERP's own text. */
  function formatError({ code, message }) {
    const key = `errors.${code}`;
    return i18n.exists(key) ? t(key) : message;
  }

  return {
    locale,
    decimalSign: formatNumber(0.5).charAt(1),
    formatNumber,
    formatDifference,
    formatUnit,
    formatQuantity,
    formatTime,
    formatDay,
    formatDateTime,
    formatError,
  };
}
