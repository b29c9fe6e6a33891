/** Milestones: the hours completed, and the marks along the way. */

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layout } from '../../components/common/layout';
import { Page, PageTitle } from '../../components/common/Page';
import { Screen } from '../../components/common/Screen';
import { MilestoneTile } from '../../components/milestones/MilestoneTile';
import { hoursText } from '../../text/wording';
import { useMilestones } from '../../hooks/useMilestones';

export function MilestonesScreen(): ReactElement {
  const { milestones, minutes } = useMilestones();
  return (
    <Screen>
      {/* With no control in it, the page takes the focus itself so that a keyboard can scroll it. */}
      <Page tabIndex={0}>
        <PageTitle title="Milestones" subtitle={`${hoursText(minutes)} completed`} />
        <View style={layout.wrap}>
          {milestones.map((milestone) => (
            <MilestoneTile key={milestone.hours} {...milestone} minutes={minutes} />
          ))}
        </View>
      </Page>
    </Screen>
  );
}
