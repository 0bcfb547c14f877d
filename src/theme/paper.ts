/** The in-app preview of a printed document. */
export const paperColors = {
  background: '#FFFFFF',
  text: '#16121C',
  secondaryText: '#5B5566',
  divider: '#DDDAE2',
};
