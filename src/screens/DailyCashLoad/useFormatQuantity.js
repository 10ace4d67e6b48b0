import { useAmountVisibility } from '../../components';
import { formatCount, formatInteger } from '../../utils/formatNumber';

const MASKED_QUANTITY = '•••';

/**
 * Returns `formatQuantity(quantity, unit?)` for bills and coin. A quantity times
 * its denomination is an amount, so it is masked while amounts are.
 */
export function useFormatQuantity() {
  const { isMasked } = useAmountVisibility();
  return (quantity, unit) => {
    if (isMasked) {
      return unit ? `${MASKED_QUANTITY} ${unit}s` : MASKED_QUANTITY;
    }
    return unit ? formatCount(quantity, unit) : formatInteger(quantity);
  };
}
