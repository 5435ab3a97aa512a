import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { AppText } from './AppText';

interface SectionHeadingProps {
  title: string;
  detail?: string;
}

export function SectionHeading({ title, detail }: SectionHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="headline" color="secondaryText" style={styles.title}>
        {title}
      </AppText>
      {detail && (
        <AppText variant="detail" color="secondaryText">
          {detail}
        </AppText>
      )}
    </View>
  );
}

export function Section({
  children,
  ...headingProps
}: SectionHeadingProps & { children: ReactNode }): ReactNode {
  return (
    <View>
      <SectionHeading {...headingProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  title: { flexShrink: 1 },
});
