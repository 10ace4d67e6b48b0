import { getDialString } from '@dropline/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../hooks/useServices';
import { COMPACT_MAX_FONT_SCALE, spacing } from '../theme';
import { Dialog } from './Dialog';
import { IconButton } from './IconButton';
import { Text } from './Text';

function createCallMethod({ name, phone }) {
  const dialString = getDialString(phone);
  return {
    label: `Call ${name}`,
    icon: 'phone',
    address: phone,
    url: dialString && `tel:${dialString}`,
    failureTitle: 'Couldn’t start the call',
    failureMessage: `Dial this number yourself to reach ${name}.`,
  };
}

function createEmailMethod({ name, email }) {
  // Encoding keeps "?" and "&" in an address from adding mailto header fields.
  const recipient = email.split('@').map(encodeURIComponent).join('@');
  return {
    label: `Email ${name}`,
    icon: 'email-outline',
    address: email,
    url: `mailto:${recipient}`,
    failureTitle: 'Couldn’t open an email app',
    failureMessage: `Write to this address to reach ${name}.`,
  };
}

/** Call and Email, each only if the contact has that detail. */
export function ContactButtons({ contact }) {
  return (
    <View style={styles.buttons}>
      {contact.phone ? <MethodButton {...createCallMethod(contact)} /> : null}
      {contact.email ? <MethodButton {...createEmailMethod(contact)} /> : null}
    </View>
  );
}

/** A failure shows `address` in a dialog, which stays while the user copies it. */
function MethodButton({
  label,
  icon,
  address,
  url,
  failureTitle,
  failureMessage,
}) {
  const { linking } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  const closeDialog = () => setHasFailed(false);

  async function openUrl() {
    if (!url) {
      setHasFailed(true);
      return;
    }
    await linking.openUrl(url).catch(() => setHasFailed(true));
  }

  return (
    <>
      <IconButton label={label} icon={icon} variant="tonal" onPress={openUrl} />
      {hasFailed && (
        <Dialog
          title={failureTitle}
          message={failureMessage}
          actions={[{ label: 'OK', onPress: closeDialog }]}
          onRequestClose={closeDialog}
        >
          <Text
            selectable
            variant="subheading"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {address}
          </Text>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
});
