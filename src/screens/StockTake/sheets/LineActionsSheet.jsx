import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { IconTile } from '../../../components/IconTile';
import { ItemHeading } from '../../../components/ItemHeading';
import { useOpenScreen } from '../../../navigation/useOpenScreen';
import { clearCount, removeLine } from '../../../store/counts/actions';
import { LineDetails } from '../line/LineDetails';
import { useLineView } from '../line/useLineView';
import { RowsSheet } from './RowsSheet';

export function LineActionsSheet({ item, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const openScreen = useOpenScreen();
  const line = useLineView(item);

  const actions = [
    !item.isTracked && {
      icon: 'swap-horizontal',
      title: t('stockTake.moveStock'),
      runAction: () => openScreen('MoveStock', { itemId: item.id }),
    },
    line.state === 'counted' && {
      icon: 'eraser',
      title: t('stockTake.clearCount'),
      runAction: () => dispatch(clearCount(item.id)),
    },
    line.isRemovable && {
      icon: 'trash-can-outline',
      tone: 'error',
      title: t('stockTake.removeLine'),
      runAction: () => dispatch(removeLine(item.id)),
    },
  ].filter(Boolean);

  return (
    <RowsSheet
      label={t('stockTake.moreActions')}
      rows={actions.map(({ icon, tone, title, runAction }) => ({
        title,
        titleColor: tone,
        leading: <IconTile icon={icon} tone={tone} />,
        onPress() {
          onClose();
          runAction();
        },
      }))}
      onClose={onClose}
    >
      <ItemHeading
        item={item}
        details={<LineDetails item={item} line={line} hasPackSize />}
        hasFullDescription
      />
    </RowsSheet>
  );
}
