import { router } from 'expo-router';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import { StyleSheet, View } from 'react-native';

import { TouchableCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Chevron } from '../../ui/list-row';
import { Text } from '../../ui/text';

export function ScriptureIndexLink() {
  return (
    <TouchableCard onPress={() => router.push('/scripture')} style={styles.card}>
      <Icon icon={BookOpenText} size={26} color="primary" />
      <View style={styles.texts}>
        <Text variant="title">Scripture Index</Text>
        <Text variant="caption" color="textSecondary">
          Every verse that the documents cite, book by book
        </Text>
      </View>
      <Chevron />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  texts: { flex: 1, gap: 2 },
});
