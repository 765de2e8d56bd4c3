/* Each file is its own family, as on a phone. The weight range prevents synthetic bold. */
@font-face {
  font-family: Inter-Regular;
  src: url('/fonts/Inter-Regular.ttf');
  font-weight: 100 900;
}

@font-face {
  font-family: Inter-Medium;
  src: url('/fonts/Inter-Medium.ttf');
  font-weight: 100 900;
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('/fonts/Inter-SemiBold.ttf');
  font-weight: 100 900;
}

@font-face {
  font-family: Inter-Bold;
  src: url('/fonts/Inter-Bold.ttf');
  font-weight: 100 900;
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('/fonts/MaterialDesignIcons.ttf');
}
