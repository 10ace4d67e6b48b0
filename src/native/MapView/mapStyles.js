/** Builds a Google Maps JSON style: muted, and without competing place icons. */
function buildMapStyle({ land, park, water, road, highway, label }) {
  const buildColorRule = (featureType, elementType, color) => ({
    featureType,
    elementType,
    stylers: [{ color }],
  });
  const buildHiddenRule = (featureType, elementType) => ({
    featureType,
    elementType,
    stylers: [{ visibility: 'off' }],
  });

  return [
    buildColorRule('all', 'geometry', land),
    buildColorRule('all', 'labels.text.fill', label),
    buildColorRule('all', 'labels.text.stroke', land),
    buildColorRule('poi.park', 'geometry', park),
    buildColorRule('water', 'geometry', water),
    buildColorRule('road', 'geometry.fill', road),
    buildColorRule('road.highway', 'geometry.fill', highway),
    buildHiddenRule('poi', 'labels'),
    buildHiddenRule('transit', 'all'),
  ];
}

export const LIGHT_MAP_STYLE = buildMapStyle({
  land: '#ECEFE9',
  park: '#D3E8CC',
  water: '#BCDCF4',
  road: '#FFFFFF',
  highway: '#FCE3A2',
  label: '#556070',
});

export const DARK_MAP_STYLE = buildMapStyle({
  land: '#161D27',
  park: '#16301F',
  water: '#0C2F52',
  road: '#2B3544',
  highway: '#55492B',
  label: '#A3AEBD',
});
