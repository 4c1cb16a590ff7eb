/** Without it, a browser walks every row of a long list at each repaint. */
export const getOffscreenSkippingStyle = (estimatedHeight: number): object => ({
  contentVisibility: 'auto',
  containIntrinsicHeight: `auto ${estimatedHeight}px`,
});
