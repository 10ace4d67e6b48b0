/** Builds a Google Maps JSON style: muted, and without competing place icons. */
function buildMapStyle({ land, park, water, road, highway, label }) {
  const paint = (featureType, elementType, color) => ({
    featureType,
    elementType,
    stylers: [{ color }],
  });
  const hide = (featureType, elementType) => ({
    featureType,
    elementType,
    stylers: [{ visibility: 'off' }],
  });

  return [
    paint('all', 'geometry', land),
    paint('all', 'labels.text.fill', label),
    paint('all', 'labels.text.stroke', land),
    paint('poi.park', 'geometry', park),
    paint('water', 'geometry', water),
    paint('road', 'geometry.fill', road),
    paint('road.highway', 'geometry.fill', highway),
    hide('poi', 'labels'),
    hide('transit', 'all'),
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
