import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

/** An icon of the app's icon font, for the preview's DOM components. */
export function Glyph({ name }) {
  return (
    <span className="glyph" aria-hidden="true">
      {String.fromCodePoint(glyphMap[name])}
    </span>
  );
}
