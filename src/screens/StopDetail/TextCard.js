import { Card, Text } from '../../components';

/** Free text from the back office. Without `text` it shows `emptyText`, or nothing. */
export function TextCard({ text, emptyText, ...cardProps }) {
  if (!text && !emptyText) {
    return null;
  }
  return (
    <Card {...cardProps}>
      {text ? (
        <Text variant="reading">{text}</Text>
      ) : (
        <Text color="textSecondary">{emptyText}</Text>
      )}
    </Card>
  );
}
