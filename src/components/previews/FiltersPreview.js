import ResponseTrace from '../filters/ResponseTrace.js';
import { LiveSvg } from '../graphs/liveShapes';
import { useSelectedLayer } from '../sections/useSelectedLayer.js';

export default function FiltersPreview({ width, height }) {
  const { path, accent } = useSelectedLayer();
  return (
    <LiveSvg width={width} height={height}>
      <ResponseTrace layerPath={path} color={accent} size={{ width, height }} inset={0} />
    </LiveSvg>
  );
}
