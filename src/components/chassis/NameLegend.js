import Legend from './Legend.js';

/** A preset's name. One that doesn't fit loses its middle, since versions differ at the end. */
export default function NameLegend({ name, ...legendProps }) {
  return (
    <Legend kind="body" ellipsizeMode="middle" {...legendProps}>
      {name}
    </Legend>
  );
}
