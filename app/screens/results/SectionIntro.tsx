import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SectionHeading } from '@/components/SectionHeading';

export function SectionIntro({ title, caption }: { title: string; caption: string }) {
  return (
    <View>
      <SectionHeading title={title} />
      <AppText variant="caption" color="textSecondary">
        {caption}
      </AppText>
    </View>
  );
}
