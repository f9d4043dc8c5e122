export const share = {
  share: 'Share',
  openInApp: 'Open in Yalla Yam',
};
