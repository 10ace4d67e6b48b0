import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Avatar, Card, ListRow } from '../../components';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { selectOrganization, selectUser } from '../../store/selectors';
import { spacing } from '../../theme';
import { joinParts } from '../../utils/formatText';
import { USER_ROLE_LABELS } from '../../utils/labels';

const AVATAR_SIZE = 56;

export function ProfileCard() {
  const isLargeText = useIsLargeText();
  const user = useSelector(selectUser);
  const organization = useSelector(selectOrganization);
  return (
    <Card style={styles.card}>
      <ListRow
        leading={!isLargeText && <Avatar name={user.name} size={AVATAR_SIZE} />}
        title={user.name}
        titleVariant="subheading"
        subtitle={joinParts(USER_ROLE_LABELS[user.role], organization.name)}
        hasDivider={false}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
});
