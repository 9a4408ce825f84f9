import { Tabs } from 'expo-router/js-tabs';
import Bookmark from 'lucide-react-native/icons/bookmark';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Search from 'lucide-react-native/icons/search';
import Tags from 'lucide-react-native/icons/tags';

import { type Tab, TabBar } from '../../ui/navigation/tab-bar';
import { TabContent } from '../../ui/navigation/tab-content';

const TABS: Tab[] = [
  { routeName: 'index', label: 'Library', icon: LibraryBig },
  { routeName: 'topics', label: 'Topics', icon: Tags },
  { routeName: 'search', label: 'Search', icon: Search },
  { routeName: 'learn', label: 'Learn', icon: GraduationCap },
  { routeName: 'saved', label: 'My Stuff', icon: Bookmark },
];

export default function TabLayout() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabContent>{children}</TabContent>}
      tabBar={(props) => <TabBar tabs={TABS} {...props} />}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
