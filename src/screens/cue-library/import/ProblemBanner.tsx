import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';

export function ProblemBanner({ message }: { message: string }): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View accessible role="alert">
      <ListSection>
        <ListRow
          icon="alert-circle"
          iconColor="danger"
          title="This list can’t be added yet"
          titleColor="danger"
          subtitle={message}
        />
      </ListSection>
    </View>
  );
}
