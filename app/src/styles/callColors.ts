/** A call is dark in both themes. */
export const callColors = {
  background: '#0E1718',
  glow: '#1B4F4F',
  ring: '#5FD3D2',
  text: '#FFFFFF',
  textMuted: '#C5D3D3',
  /** Keeps `text` at a contrast of 4.5 over a white video. */
  scrim: '#0E1718A6',
  scrimEdge: '#0E171800',
  avatarBorder: '#5FD3D240',
  selfViewBorder: '#FFFFFF66',
};

export const callControlColors = {
  neutral: { background: '#333C3D', icon: '#FFFFFF' },
  selected: { background: '#EEF4F4', icon: '#0E1718' },
  danger: { background: '#D32F2F', icon: '#FFFFFF' },
  primary: { background: '#5FD3D2', icon: '#032426' },
};
