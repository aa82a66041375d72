import { useState } from 'react';

import { SettingsRow } from '../../components/lists/SettingsRow';
import { OptionSheet } from '../../components/modals/OptionSheet';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { appearanceChanged, selectAppearance } from '../../store/preferencesSlice';

const OPTIONS = [
  { value: 'system', label: 'System', icon: 'phone-portrait', description: 'Follows your device' },
  { value: 'light', label: 'Light', icon: 'sunny' },
  { value: 'dark', label: 'Dark', icon: 'moon' },
] as const;

export function AppearanceRow() {
  const dispatch = useAppDispatch();
  const appearance = useAppSelector(selectAppearance);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <SettingsRow
        icon="moon"
        tone="highlight"
        title="Appearance"
        value={OPTIONS.find((option) => option.value === appearance)?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title="Appearance"
          options={OPTIONS}
          value={appearance}
          onSelect={(value) => dispatch(appearanceChanged(value))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
