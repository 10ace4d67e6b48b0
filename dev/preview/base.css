@font-face {
  font-family: Inter-Regular;
  font-weight: 100 900;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-Medium;
  font-weight: 100 900;
  src: url('../../assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  font-weight: 100 900;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  font-weight: 100 900;
  src: url('../../assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

.glyph {
  font-family: MaterialDesignIcons;
}
