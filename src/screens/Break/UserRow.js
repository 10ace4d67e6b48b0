import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { PickerRow, Tag, Text, WrappingRow } from '../../components';
import { spacing } from '../../theme';
import { joinParts } from '../../utils/formatText';
import { formatAllowanceLeft, ON_LUNCH_TAG } from './breakLabels';
import { selectBreakDay } from './selectBreakDay';
import { useAllowanceLeft } from './useAllowanceLeft';

function getReviewTags({ todayBreaks, earlierBreaks }) {
  const breaks = [...todayBreaks, ...earlierBreaks];
  return [
    breaks.some(({ isAutoClosed }) => isAutoClosed) && {
      label: 'Auto-closed',
      tone: 'danger',
    },
    breaks.some(({ note }) => note) && { label: 'Edited', tone: 'neutral' },
  ].filter(Boolean);
}

export function UserRow({ user, isSelected, onPress }) {
  const day = useSelector(state => selectBreakDay(state, user));
  const { minutesLeft } = useAllowanceLeft(user, day);
  const subtitle = user.active
    ? formatAllowanceLeft(minutesLeft)
    : 'Inactive account';
  const reviewTags = getReviewTags(day);
  return (
    <PickerRow
      label={joinParts(
        user.name,
        subtitle,
        day.openBreak && ON_LUNCH_TAG.label,
        ...reviewTags.map(({ label }) => label),
      )}
      name={user.name}
      isSelected={isSelected}
      onPress={onPress}
    >
      <WrappingRow trailing={day.openBreak && <Tag {...ON_LUNCH_TAG} />}>
        <Text variant="rowTitle">{user.name}</Text>
        <Text
          variant="secondary"
          color={minutesLeft < 0 ? 'danger' : 'textSecondary'}
        >
          {subtitle}
        </Text>
      </WrappingRow>
      {reviewTags.length > 0 && (
        <View style={styles.tags}>
          {reviewTags.map(tag => (
            <Tag key={tag.label} {...tag} />
          ))}
        </View>
      )}
    </PickerRow>
  );
}

const styles = StyleSheet.create({
  tags: {
    marginTop: spacing.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
  },
});
