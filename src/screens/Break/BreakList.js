import { getBreakMinutes, isOpenBreak } from '@dropline/domain';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, ListRow, Tag, Text, WrappingRow } from '../../components';
import { spacing } from '../../theme';
import { formatDate, formatTime } from '../../utils/formatDate';
import { formatMinutes } from '../../utils/formatNumber';

const EDIT_ICON_SIZE = 22;

/** With `onEdit(breakRecord)`, each finished break is a button. */
export function BreakList({
  title,
  emptyMessage,
  breaks,
  onEdit,
  ...rowProps
}) {
  const hasFinishedBreak = !breaks.every(isOpenBreak);
  return (
    <Card isList title={title}>
      {breaks.length === 0 && (
        <ListRow icon="coffee-outline">
          <Text color="textSecondary">{emptyMessage}</Text>
        </ListRow>
      )}
      {breaks.map(breakRecord => (
        <BreakRow
          key={breakRecord.id}
          breakRecord={breakRecord}
          onEdit={hasFinishedBreak ? onEdit : undefined}
          {...rowProps}
        />
      ))}
    </Card>
  );
}

function BreakRow({ breakRecord, timeZone, now, shouldShowDates, onEdit }) {
  const { date, startAt, endAt, note, isAutoClosed } = breakRecord;
  const isOpen = isOpenBreak(breakRecord);
  const times = `${formatTime(startAt, timeZone)} – ${isOpen ? 'now' : formatTime(endAt, timeZone)}`;
  const duration = formatMinutes(getBreakMinutes(breakRecord, now));
  const editNote = note && `Edited: ${note}`;
  const canEdit = Boolean(onEdit) && !isOpen;
  const description = [times, duration, isAutoClosed && 'auto-closed', editNote]
    .filter(Boolean)
    .join(', ');
  const controlProps = canEdit && {
    label: `Edit break ${description}`,
    onPress: () => onEdit(breakRecord),
  };
  return (
    <ListRow
      trailing={
        onEdit && (
          <View style={styles.editIcon}>
            {canEdit && (
              <Icon
                name="pencil-outline"
                size={EDIT_ICON_SIZE}
                color="primary"
              />
            )}
          </View>
        )
      }
      {...controlProps}
    >
      <WrappingRow
        trailing={
          <Text variant="bodyStrong" isTabular>
            {duration}
          </Text>
        }
      >
        {shouldShowDates && <Text variant="secondary">{formatDate(date)}</Text>}
        <Text variant="bodyStrong" isTabular>
          {times}
        </Text>
        {isOpen && <Text variant="secondary">In progress</Text>}
        {editNote && <Text variant="secondary">{editNote}</Text>}
        {isAutoClosed && (
          <Tag
            label="Auto-closed after 12 h"
            tone="danger"
            icon="timer-alert-outline"
            style={styles.tag}
          />
        )}
      </WrappingRow>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  editIcon: { width: EDIT_ICON_SIZE },
  tag: { alignSelf: 'flex-start', marginVertical: spacing.xs },
});
