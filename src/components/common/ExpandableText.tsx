import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';

const COLLAPSED_LINE_COUNT = 5;
/** More characters than COLLAPSED_LINE_COUNT lines hold on the widest phone. */
const MAX_UNCOLLAPSED_LENGTH = 280;

/** A centred description that starts collapsed when long, to keep the actions under it in view. */
export function ExpandableText({ text }: { text: string }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong =
    text.length > MAX_UNCOLLAPSED_LENGTH || text.split('\n').length > COLLAPSED_LINE_COUNT;

  return (
    <View>
      <AppText
        align="center"
        numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      >
        {text}
      </AppText>
      {isLong && (
        <Button
          label={isExpanded ? 'Show less' : 'Show more'}
          variant="plain"
          size="compact"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}
