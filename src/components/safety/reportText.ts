import type { ReportReason, ReportTargetType } from '../../services/generated/schema';
import type { IconName } from '../common/Icon';

interface ReportText {
  title: string;
  reasons: ReportReason[];
  notice: string;
}

export const REASON_OPTIONS: Record<ReportReason, { label: string; icon: IconName }> = {
  scam: { label: 'Scam or fraud', icon: 'warning' },
  spam: { label: 'Spam', icon: 'megaphone' },
  harassment: { label: 'Harassment', icon: 'hand-left' },
  impersonation: { label: 'Impersonation', icon: 'people' },
  offensive: { label: 'Offensive or harmful', icon: 'eye-off' },
  misleading: { label: 'Wrong or misleading', icon: 'alert-circle' },
  other: { label: 'Something else', icon: 'ellipsis-horizontal' },
};

const CONDUCT_REASONS: ReportReason[] = [
  'scam',
  'spam',
  'harassment',
  'impersonation',
  'offensive',
  'other',
];
const AI_REASONS: ReportReason[] = ['misleading', 'offensive', 'other'];

export const REPORT_TEXTS: Record<ReportTargetType, ReportText> = {
  member: {
    title: 'Report member',
    reasons: CONDUCT_REASONS,
    notice: 'Our moderators get a copy of this profile. The member isn’t told who reported it.',
  },
  message: {
    title: 'Report message',
    reasons: CONDUCT_REASONS,
    notice:
      'Our moderators get a copy of this message, and none of the others. The sender isn’t told who reported it.',
  },
  group: {
    title: 'Report group',
    reasons: CONDUCT_REASONS,
    notice:
      'Our moderators get the group’s name, description and photo. The owner isn’t told who reported it.',
  },
  deal: {
    title: 'Report deal',
    reasons: ['scam', 'misleading', 'spam', 'impersonation', 'offensive', 'other'],
    notice: 'Our moderators get a copy of this deal. The poster isn’t told who reported it.',
  },
  plan: {
    title: 'Report plan',
    reasons: AI_REASONS,
    notice: 'Our moderators get a copy of this plan’s text, with the scenario and goals you wrote.',
  },
  valuation: {
    title: 'Report valuation',
    reasons: AI_REASONS,
    notice: 'Our moderators get a copy of this valuation, with your description and photos.',
  },
};
