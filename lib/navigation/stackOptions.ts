/** Screens draw their own header. None is a native modal, which would cover the sheets on iOS. */
export const STACK_OPTIONS = {
  headerShown: false,
  // By default iOS 26 goes back on a swipe from anywhere, which includes scrubbing a chart.
  fullScreenGestureEnabled: false,
};
