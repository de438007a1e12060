import { useTranslation } from 'react-i18next';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import { Banner } from '../../components/Banner';
import {
  selectColleagueNames,
  selectRecounts,
} from '../../store/binStatus/selectors';
import { selectItemsById } from '../../store/catalog/selectors';
import { addLine, resetFinishedLines } from '../../store/counts/actions';

const MAX_DESCRIPTION_LENGTH = 40;

function truncateDescription(description) {
  const characters = Array.from(description);
  return characters.length > MAX_DESCRIPTION_LENGTH
    ? `${characters.slice(0, MAX_DESCRIPTION_LENGTH).join('')}…`
    : description;
}

/** Says who else counts the bin, and which item a lead wants recounted. */
export function CrewNotices({ binId }) {
  return (
    <>
      <ColleagueNotice binId={binId} />
      <RecountNotice binId={binId} />
    </>
  );
}

function ColleagueNotice({ binId }) {
  const { t } = useTranslation();
  const names = useSelector(
    state => selectColleagueNames(state, binId),
    shallowEqual,
  );

  if (names.length === 0) {
    return null;
  }
  const values = { count: names.length, names: names.join(', ') };
  return (
    <Banner
      tone="info"
      icon="account-outline"
      text={t('binPicker.colleaguesHere', values)}
    />
  );
}

function RecountNotice({ binId }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const recounts = useSelector(state => selectRecounts(state, binId));
  const itemsById = useSelector(selectItemsById);
  const items = recounts.flatMap(({ itemId }) => itemsById.get(itemId) ?? []);

  if (items.length === 0) {
    return null;
  }
  const [{ id, number, description }] = items;
  const values = { number, description: truncateDescription(description) };

  function startRecount() {
    // If the request arrived while the bin was open, a scan would add to the booked count.
    dispatch(resetFinishedLines());
    // An item that was counted as 0 has no line any more.
    dispatch(addLine(id));
  }

  return (
    <Banner
      tone="warning"
      icon="flag-outline"
      text={
        items.length === 1
          ? t('binPicker.recountItem', values)
          : t('binPicker.recountItems', { ...values, count: items.length })
      }
      onPress={startRecount}
    />
  );
}
