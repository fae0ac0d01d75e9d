@font-face {
  font-family: 'Archivo-Regular';
  src: url('../../assets/fonts/Archivo-Regular.ttf');
}

@font-face {
  font-family: 'Archivo-SemiBold';
  src: url('../../assets/fonts/Archivo-SemiBold.ttf');
}

@font-face {
  font-family: 'Archivo-Bold';
  src: url('../../assets/fonts/Archivo-Bold.ttf');
}

@font-face {
  font-family: 'Archivo-ExtraBold';
  src: url('../../assets/fonts/Archivo-ExtraBold.ttf');
}

@font-face {
  font-family: 'NotoSansDevanagari-Regular';
  src: url('../../assets/fonts/NotoSansDevanagari-Regular.ttf');
}

@font-face {
  font-family: 'NotoSansDevanagari-SemiBold';
  src: url('../../assets/fonts/NotoSansDevanagari-SemiBold.ttf');
}

@font-face {
  font-family: 'NotoSansDevanagari-Bold';
  src: url('../../assets/fonts/NotoSansDevanagari-Bold.ttf');
}

@font-face {
  font-family: 'NotoSansDevanagari-ExtraBold';
  src: url('../../assets/fonts/NotoSansDevanagari-ExtraBold.ttf');
}

@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

/* Archivo has no Devanagari. A phone falls back to a system font, which a desktop may lack. */
@font-face {
  font-family: 'Archivo-Regular';
  src: url('../../assets/fonts/NotoSansDevanagari-Regular.ttf');
  unicode-range: U+0900-097F;
}

@font-face {
  font-family: 'Archivo-SemiBold';
  src: url('../../assets/fonts/NotoSansDevanagari-SemiBold.ttf');
  unicode-range: U+0900-097F;
}

@font-face {
  font-family: 'Archivo-Bold';
  src: url('../../assets/fonts/NotoSansDevanagari-Bold.ttf');
  unicode-range: U+0900-097F;
}

@font-face {
  font-family: 'Archivo-ExtraBold';
  src: url('../../assets/fonts/NotoSansDevanagari-ExtraBold.ttf');
  unicode-range: U+0900-097F;
}
