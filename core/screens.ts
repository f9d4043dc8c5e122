/** The address of each screen. Buttons, notices and shared links all go by these. */
export const APP_SCHEME = 'yallayam';

export const screens = {
  forecast: '/',
  welcome: '/welcome',
  signIn: '/sign-in',
  register: '/sign-in?mode=register',
  inbox: '/inbox',
  beach: (id: string): string => `/beaches/${id}`,
  newReport: (beachId: string): string => `/beaches/${beachId}/report`,
  ridesTo: (beachId: string): string => `/beaches/${beachId}/rides`,
  newAlert: (beachId = ''): string => `/alerts/new?beachId=${beachId}`,
  editAlert: (id: string): string => `/alerts/${id}`,
  listing: (id: string): string => `/listings/${id}`,
  newListing: '/listings/new',
  editListing: (id: string): string => `/listings/${id}/edit`,
  ride: (id: string): string => `/rides/${id}`,
  newRide: (start: { type?: string; beachId?: string; departAt?: string }): string =>
    `/rides/new?${new URLSearchParams(Object.entries(start).filter(([, value]) => value))}`,
  editRide: (id: string): string => `/rides/${id}/edit`,
  business: (id: string): string => `/businesses/${id}`,
  myBusiness: '/profile/business',
  editBusiness: '/profile/business/edit',
  previewBusiness: '/profile/business/preview',
  newPromotion: '/promotions/new',
  editPromotion: (id: string): string => `/promotions/${id}`,
  myAlerts: '/profile/alerts',
  myListings: '/profile/listings',
  myReports: '/profile/reports',
  myRides: '/profile/rides',
  favourites: '/profile/favourites',
  editProfile: '/profile/edit',
  email: '/profile/email',
  password: '/profile/password',
  settings: '/profile/settings',
  blocked: '/profile/blocked',
  about: '/profile/about',
  deleteAccount: '/profile/delete',
  moderation: '/moderation',
};

/** The pages that the server shows in a browser. */
export type WebPage = 'terms' | 'privacy' | 'support' | 'delete-account';

export const webPageUrl = (serverUrl: string, page: WebPage, locale: string): string =>
  `${serverUrl}/${page}?lang=${locale}`;

export type Shareable = 'beaches' | 'listings' | 'rides' | 'businesses';

export const shareUrl = (serverUrl: string, kind: Shareable, id: string, locale: string): string =>
  `${serverUrl}/share/${kind}/${id}?lang=${locale}`;
