import { createContext, memo, use } from 'react';
import { GestureDetector } from 'react-native-gesture-handler';

const Content = createContext(null);

const CurrentContent = () => use(Content);

const Detector = memo(function Detector(detectorProps) {
  return (
    <GestureDetector {...detectorProps}>
      <CurrentContent />
    </GestureDetector>
  );
});

/**
 * A GestureDetector for a view that renders at every move. The library's own configures its gesture
 * again whenever its child changes. The view must set `collapsable={false}` itself.
 */
export default function SteadyDetector({ children, ...detectorProps }) {
  return (
    <Content value={children}>
      <Detector {...detectorProps} />
    </Content>
  );
}
