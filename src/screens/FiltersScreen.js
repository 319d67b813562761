import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Display from '../components/chassis/Display.js';
import Panel from '../components/chassis/Panel.js';
import useIsShort from '../components/chassis/useIsShort.js';
import PatchSegments from '../components/controls/PatchSegments.js';
import FilterCard from '../components/filters/FilterCard.js';
import ResponseGraph from '../components/filters/ResponseGraph.js';
import RoutingDiagram from '../components/filters/RoutingDiagram.js';
import SectionFrame from '../components/sections/SectionFrame.js';
import { useSelectedLayer } from '../components/sections/useSelectedLayer.js';
import { SHORT_STAGE_POINTS } from '../constants/theme.js';

export default function FiltersScreen() {
  const { t } = useTranslation();
  const { path, accent } = useSelectedLayer();
  const isShort = useIsShort(SHORT_STAGE_POINTS);
  const layer = { layerPath: path, accent };
  return (
    <SectionFrame>
      <SectionFrame inner row>
        <Panel style={styles.response}>
          <Display style={styles.fill}>{(size) => <ResponseGraph {...layer} {...size} />}</Display>
        </Panel>
        <Panel style={styles.routing}>
          {isShort ? null : (
            <Display style={styles.fill}>
              {(size) => <RoutingDiagram {...layer} {...size} />}
            </Display>
          )}
          <PatchSegments
            path={`${path}.filterRouting`}
            label={t('parameters.names.filterRouting')}
            labelOf={(routing) => t(`parameters.filterRouting.${routing}`)}
            accent={accent}
          />
        </Panel>
      </SectionFrame>
      <SectionFrame inner row style={styles.cards}>
        <FilterCard {...layer} index={0} />
        <FilterCard {...layer} index={1} />
      </SectionFrame>
    </SectionFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  routing: { flex: 1, justifyContent: 'center' },
  response: { flex: 3.3 },
  cards: { flexGrow: 0, flexShrink: 0, flexBasis: 'auto' },
});
