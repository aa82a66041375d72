import type { IconName } from '../../components/common/Icon';
import type { Tone } from '../../constants/palettes';
import type { HelpTopic } from '../../services/generated/schema';

export const HELP_TOPICS: Record<HelpTopic, { title: string; icon: IconName; tone: Tone }> = {
  community: { title: 'People and deals', icon: 'people', tone: 'accent' },
  planning: { title: 'Plans and valuations', icon: 'sparkles', tone: 'highlight' },
  vault: { title: 'Documents', icon: 'folder', tone: 'warning' },
  privacy: { title: 'Privacy and safety', icon: 'shield-checkmark', tone: 'success' },
  account: { title: 'Your account', icon: 'person', tone: 'accent' },
};
