import { ChoiceRow, Sheet, useT } from '../../components';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectTicks } from '../../store/visits/selectors';
import { itemTicked } from '../../store/visits/slice';

/** @param {{ visit: import('@shared-compliance/contract/visits').Visit }} props */
export function Checklist({ visit }) {
  const t = useT();
  const dispatch = useAppDispatch();
  const ticks = useAppSelector((state) => selectTicks(state, visit));
  const { id: visitId, companyId, bringItems } = visit;
  if (bringItems.length === 0) return null;
  const ticked = bringItems.filter((item) => ticks.includes(item)).length;
  return (
    <Sheet title={t('visits.bring')} note={t('visits.bringNote', { ticked, total: bringItems.length })}>
      {bringItems.map((item) => (
        <ChoiceRow
          key={item}
          kind="checkbox"
          title={item}
          checked={ticks.includes(item)}
          onChange={(checked) => dispatch(itemTicked({ companyId, visitId, item, ticked: checked }))}
        />
      ))}
    </Sheet>
  );
}
