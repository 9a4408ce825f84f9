import { StyleSheet } from 'react-native';

import { Heading } from './text';

export function SectionHeading({ children }: { children: string }) {
  return (
    <Heading variant="overline" color="textSecondary" style={styles.heading}>
      {children}
    </Heading>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: 24, paddingBottom: 6 } });
