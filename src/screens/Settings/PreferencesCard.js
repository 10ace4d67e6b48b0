import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Card, ListRow, Radio, Sheet, Switch } from '../../components';
import { changeSettings } from '../../controllers/settingsController';
import { useRunController } from '../../hooks/useRunController';
import { useServices } from '../../hooks/useServices';
import { selectSettings } from '../../store/selectors';

const APPEARANCE_LABELS = { system: 'System', light: 'Light', dark: 'Dark' };

export function PreferencesCard() {
  const { appVersion } = useServices();
  const runController = useRunController();
  const { appearance, shouldHideAmounts } = useSelector(selectSettings);
  return (
    <Card isList>
      <AppearanceRow
        appearance={appearance}
        onChange={value => runController(changeSettings({ appearance: value }))}
      />
      <Switch
        label="Hide cash amounts"
        icon="eye-off-outline"
        subtitle={shouldHideAmounts ? 'Tap an amount to see it.' : null}
        isOn={shouldHideAmounts}
        onChange={isOn =>
          runController(changeSettings({ shouldHideAmounts: isOn }))
        }
      />
      <ListRow icon="information-outline" title="Version" value={appVersion} />
    </Card>
  );
}

function AppearanceRow({ appearance, onChange }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function chooseAppearance(value) {
    onChange(value);
    setIsSheetVisible(false);
  }

  return (
    <>
      <ListRow
        label={`Appearance: ${APPEARANCE_LABELS[appearance]}`}
        icon="theme-light-dark"
        title="Appearance"
        value={APPEARANCE_LABELS[appearance]}
        hasDivider={false}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title="Appearance"
        subtitle="System follows your phone’s setting."
      >
        <View role="radiogroup" aria-label="Appearance">
          {Object.entries(APPEARANCE_LABELS).map(([value, label]) => (
            <Radio
              key={value}
              label={label}
              isSelected={value === appearance}
              onPress={() => chooseAppearance(value)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
