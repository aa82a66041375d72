import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../constants/tokens';
import { foldText } from '../../utils/textSearch';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { IconCircle } from '../common/IconCircle';
import { SearchField } from '../common/SearchField';
import { Touchable } from '../common/Touchable';
import { CellContainer } from '../lists/CellContainer';
import { BottomSheet } from './BottomSheet';

export interface SelectOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  /** Further text that the search matches. It is not shown. */
  keywords?: string;
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly SelectOption<Value>[];
  value: Value | undefined;
  /** Called before `onClose`. */
  onSelect: (value: Value) => void;
  onClose: () => void;
  /** Adds a search field with this placeholder, for a long list. */
  searchPlaceholder?: string;
}

export function OptionSheet<Value extends string | number | null>({
  title,
  options,
  value,
  onSelect,
  onClose,
  searchPlaceholder,
}: OptionSheetProps<Value>) {
  const [searchText, setSearchText] = useState('');

  function handleSelect(option: SelectOption<Value>) {
    onSelect(option.value);
    onClose();
  }

  function renderOption(option: SelectOption<Value>, key?: string) {
    const isSelected = option.value === value;
    return (
      <Touchable
        key={key}
        role="radio"
        aria-checked={isSelected}
        onPress={() => handleSelect(option)}
        style={styles.option}
      >
        {option.icon && <IconCircle icon={option.icon} size={40} />}
        <View style={styles.text}>
          <AppText weight="medium" color={isSelected ? 'accent' : 'text'}>
            {option.label}
          </AppText>
          {option.description && (
            <AppText variant="small" color="secondaryText">
              {option.description}
            </AppText>
          )}
        </View>
        {isSelected && <Icon name="checkmark-circle" size={24} color="accent" />}
      </Touchable>
    );
  }

  if (searchPlaceholder === undefined) {
    return (
      <BottomSheet title={title} onClose={onClose}>
        <View>{options.map((option) => renderOption(option, String(option.value)))}</View>
      </BottomSheet>
    );
  }

  const foldedSearchText = foldText(searchText.trim());
  const matchingOptions = options.filter(({ label, description = '', keywords = '' }) =>
    foldText(`${label} ${description} ${keywords}`).includes(foldedSearchText),
  );

  return (
    <BottomSheet title={title} onClose={onClose} isFullHeight>
      <SearchField
        isMuted
        value={searchText}
        onChangeText={setSearchText}
        placeholder={searchPlaceholder}
      />
      <FlashList
        CellRendererComponent={CellContainer}
        data={matchingOptions}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <AppText color="secondaryText" align="center" style={styles.noResults}>
            Nothing matches “{searchText.trim()}”.
          </AppText>
        }
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  noResults: { paddingVertical: spacing.xl },
});
