import type { Ref } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { radii, sizes, spacing } from '../../constants/tokens';
import { usePalette } from '../../contexts/PaletteContext';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { apiLimits } from '../../services/generated/apiLimits';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the name that screen readers announce. Large text displays only “Search”, which fits. */
  placeholder: string;
  /** Uses the muted background, for a field on a card or in a sheet. */
  isMuted?: boolean;
  ref?: Ref<TextInput>;
  maxLength?: number;
  autoFocus?: boolean;
}

export function SearchField({ isMuted = false, ...inputProps }: SearchFieldProps) {
  const palette = usePalette();
  const hasLargeText = useHasLargeText();

  return (
    <View style={[styles.field, { backgroundColor: isMuted ? palette.muted : palette.surface }]}>
      <Icon name="search-outline" isInline />
      <AppTextInput
        maxLength={apiLimits.SearchQuery.maxLength}
        {...inputProps}
        placeholder={hasLargeText ? 'Search' : inputProps.placeholder}
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    borderRadius: radii.control,
  },
  input: { flex: 1, minHeight: sizes.touchTarget },
});
