import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/tokens';
import { AppText } from '../common/AppText';
import type { IconName } from '../common/Icon';
import { IconCircle } from '../common/IconCircle';
import { Touchable } from '../common/Touchable';
import { BottomSheet } from './BottomSheet';

export interface SheetAction {
  label: string;
  icon: IconName;
  onPress: () => unknown;
  /** A second line, such as the reason that the action is disabled. */
  description?: string;
  isDestructive?: boolean;
  disabled?: boolean;
}

export interface ActionSheetOptions {
  title: string;
  actions: SheetAction[];
}

interface ActionSheetProps extends ActionSheetOptions {
  onClose: () => void;
}

export function ActionSheet({ title, actions, onClose }: ActionSheetProps) {
  function handlePress(action: SheetAction) {
    onClose();
    action.onPress();
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <View>
        {actions.map((action) => (
          <Touchable
            key={action.label}
            disabled={action.disabled}
            onPress={() => handlePress(action)}
            style={styles.action}
          >
            <IconCircle
              icon={action.icon}
              tone={action.isDestructive ? 'danger' : 'accent'}
              size={40}
            />
            <View style={styles.text}>
              <AppText weight="medium" color={action.isDestructive ? 'danger' : 'text'}>
                {action.label}
              </AppText>
              {action.description && (
                <AppText variant="small" color="secondaryText">
                  {action.description}
                </AppText>
              )}
            </View>
          </Touchable>
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
