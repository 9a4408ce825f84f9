import { Screen } from '../../ui/screen';
import { TabHeader } from '../../ui/screen-header';
import { ScrollColumn } from '../../ui/scroll-column';
import { ScriptureIndexLink } from '../scripture';

export function SearchScreen() {
  return (
    <Screen hasTabBar header={<TabHeader title="Search" />}>
      <ScrollColumn>
        <ScriptureIndexLink />
      </ScrollColumn>
    </Screen>
  );
}
