import { ContactButtons, ListRow, Text, WrappingRow } from '../../components';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { CONTACT_ROLE_LABELS } from '../../utils/labels';

export function ContactSummaryRow({ contact, hasDivider }) {
  const isNarrow = useIsNarrowLayout();
  return (
    <ListRow hasDivider={hasDivider}>
      <WrappingRow
        shouldKeepWidth={isNarrow}
        trailing={<ContactButtons contact={contact} />}
      >
        <Text variant="secondary">{CONTACT_ROLE_LABELS[contact.role]}</Text>
        <Text variant="rowTitle">{contact.name}</Text>
        {contact.notes && <Text variant="secondary">{contact.notes}</Text>}
      </WrappingRow>
    </ListRow>
  );
}
