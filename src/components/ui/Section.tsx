import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { AppText } from './AppText';

interface SectionProps {
  title: string;
  /** A minor section has a small grey title, as in Settings. */
  isMinor?: boolean;
  trailing?: ReactNode;
  children?: ReactNode;
}

export function Section({
  title,
  isMinor,
  trailing,
  children,
}: SectionProps): ReactElement {
  return (
    <View>
      <View
        style={[
          styles.header,
          isMinor ? styles.minorHeader : styles.majorHeader,
        ]}
      >
        <AppText
          role="heading"
          variant={isMinor ? 'labelBold' : 'heading'}
          color={isMinor ? 'muted' : 'text'}
        >
          {title}
        </AppText>
        {trailing}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  majorHeader: { minHeight: sizes.touchTarget },
  minorHeader: { marginBottom: spacing.sm },
});
