.map.map {
  position: absolute;
  inset: 0;
  /* Keeps Leaflet's panes below the app's own overlays. */
  z-index: 0;
  background: #ecefe9;
}

.map.map[data-dark='true'] {
  background: #171f2a;
}

.map-pin {
  width: 100%;
  height: 100%;
  padding: 0;
  border: 2.5px solid #fff;
  border-radius: 50%;
  box-shadow: 0 1px 4px rgb(0 0 0 / 35%);
  font: 14px Inter-Bold;
  cursor: pointer;
}

.map-position {
  border-radius: 50%;
  background: radial-gradient(
    circle,
    #1a73e8 5px,
    #fff 6px 8px,
    rgb(26 115 232 / 20%) 9px
  );
}
