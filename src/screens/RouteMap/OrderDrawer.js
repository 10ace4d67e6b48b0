import { useSelector } from 'react-redux';
import { Button } from '../../components';
import { optimizeRoute } from '../../controllers/routeController';
import { useRunController } from '../../hooks/useRunController';
import {
  selectIsDayReadOnly,
  selectOptimization,
  selectPendingAssignments,
} from '../../store/selectors';
import { Drawer } from './Drawer';
import { OrderList } from './OrderList';

function getHint({ isReadOnly, isOptimizing, pendingCount }) {
  if (isReadOnly) {
    return 'This day has passed and can’t be changed';
  }
  if (isOptimizing) {
    return 'Finding the best order…';
  }
  return pendingCount > 1
    ? 'Drag a stop to move it'
    : 'Nothing left to reorder';
}

export function OrderDrawer({ drawer, onSelect }) {
  const runController = useRunController();
  const isReadOnly = useSelector(selectIsDayReadOnly);
  const isOptimizing = useSelector(selectOptimization).request !== null;
  const pendingCount = useSelector(selectPendingAssignments).length;

  return (
    <Drawer
      drawer={drawer}
      title="Stop order"
      subtitle={getHint({ isReadOnly, isOptimizing, pendingCount })}
      accessory={
        !isReadOnly &&
        pendingCount > 0 && (
          <Button
            label="Optimize"
            icon="auto-fix"
            isCompact
            isLoading={isOptimizing}
            onPress={() => runController(optimizeRoute())}
          />
        )
      }
    >
      <OrderList
        canReorder={!isReadOnly && !isOptimizing && pendingCount > 1}
        onSelect={onSelect}
      />
    </Drawer>
  );
}
