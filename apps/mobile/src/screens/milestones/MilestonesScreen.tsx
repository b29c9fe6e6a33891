/** Milestones: the hours completed, and the marks along the way. */

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layout } from '../../components/common/layout';
import { Page, PageTitle } from '../../components/common/Page';
import { Screen } from '../../components/common/Screen';
import { MilestoneTile } from '../../components/milestones/MilestoneTile';
import { countText } from '../../text/wording';
import { useMilestones } from '../../hooks/useMilestones';

export function MilestonesScreen(): ReactElement {
  const { milestones, totalHours } = useMilestones();
  return (
    <Screen>
      {/* With no control in it, the page takes the focus itself so that a keyboard can scroll it. */}
      <Page tabIndex={0}>
        <PageTitle title="Milestones" subtitle={`${countText(totalHours, 'hour')} completed`} />
        <View style={layout.wrap}>
          {milestones.map((milestone) => (
            <MilestoneTile key={milestone.hours} {...milestone} />
          ))}
        </View>
      </Page>
    </Screen>
  );
}
