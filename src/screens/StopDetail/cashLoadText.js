import {
  formatCount,
  formatInteger,
  formatMoney,
} from '../../utils/formatNumber';

const KIND_NAMES = {
  cassette: 'Cassette',
  validator_can: 'Can at',
  coin: 'Coin',
};

/** Returns a name that stands without its table, such as "Cassette A". */
export function formatLineName({ kind, position }) {
  return position ? `${KIND_NAMES[kind]} ${position}` : KIND_NAMES[kind];
}

/** Returns "100 × $20.00" for a cassette and "5 rolls of $0.25" for coin. */
export function formatLineQuantity({ kind, quantity, unit, denomination }) {
  return kind === 'coin'
    ? `${formatCount(quantity, unit)} of ${formatMoney(denomination)}`
    : `${formatInteger(quantity)} × ${formatMoney(denomination)}`;
}

export function formatSwap({ swap }) {
  return swap ? 'Swap: yes' : 'Swap: no';
}
