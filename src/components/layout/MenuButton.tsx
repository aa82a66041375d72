import { IconButton } from '../common/IconButton';

/** The action of a StackHeader that opens the menu of the screen's record. */
export function MenuButton({ onPress }: { onPress: () => void }) {
  return (
    <IconButton
      icon="ellipsis-horizontal"
      label="More actions"
      variant="headerPlain"
      onPress={onPress}
    />
  );
}
