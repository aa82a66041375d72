import type { Tone } from '../../constants/palettes';
import { AppText } from '../common/AppText';
import type { IconName } from '../common/Icon';
import { IconCircle } from '../common/IconCircle';
import { ListRow } from './ListRow';

interface SettingsRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** The current value of the setting. */
  value?: string;
  /** Shows the row in red and without a chevron. */
  isDestructive?: boolean;
  onPress: () => void;
}

export function SettingsRow({
  icon,
  tone,
  title,
  value,
  isDestructive = false,
  onPress,
}: SettingsRowProps) {
  return (
    <ListRow
      title={title}
      leading={<IconCircle icon={icon} tone={isDestructive ? 'danger' : tone} size={40} />}
      trailing={
        value ? (
          <AppText variant="small" color="secondaryText" numberOfLines={1}>
            {value}
          </AppText>
        ) : undefined
      }
      hasChevron={!isDestructive}
      isDestructive={isDestructive}
      onPress={onPress}
    />
  );
}
