/** The long texts of the public pages. They are apart from `core/i18n` to keep them out of the app. */
export type Article = 'terms' | 'privacy' | 'support';
export type Sections = [heading: string, text: string][];

export const en: Record<Article, Sections> = {
  terms: [
    [
      'The service',
      'Yalla Yam is a free community app for surfers in Israel. By using it you agree to these terms. You need to be 16 or older to open an account.',
    ],
    [
      'The sea comes first',
      'Forecasts come from a model of the open sea, ratings are a guide, and reports are other people’s impressions. Any of them can be wrong. Look at the sea, heed the lifeguards and the flags, and decide for yourself whether to go in.',
    ],
    [
      'What you post',
      'What you post stays yours, and you allow us to show it in the app and on its share pages. Post only what is true and what you have the right to post. We do not tolerate abuse, hate, sexual content, scams, spam, stolen goods or other people’s private details.',
    ],
    [
      'Deals and rides',
      'Sales, rides and promotions are between the people who make them. We are no party to them, and do not check gear, drivers or businesses. Rides are shared, not sold.',
    ],
    [
      'Moderation',
      'Anyone signed in can flag content or block a person. Content that three people flag is hidden until a moderator has looked at it. Moderators may hide content and suspend accounts that break these terms.',
    ],
    [
      'Leaving, and changes',
      'You can delete your account at any time. The service is given as it is, and may change or stop. This page always holds the terms in force.',
    ],
  ],
  privacy: [
    [
      'Without an account',
      'You can read everything as a guest. Your preferences and the last forecast are kept on your phone. There is no advertising tracker and no analytics.',
    ],
    [
      'Your account',
      'We store your email or phone number, name, account type, language, notification choices and a hash of your password, and a photo and WhatsApp number if you add them. We also store your logins, your phones’ push tokens, and your favourites, alerts, flags and blocks, and your inbox for 90 days.',
    ],
    [
      'What others see',
      'Your name and photo are public beside your reports, listings and rides, as is a business card once you publish it. Your WhatsApp number is given only to a signed-in person who asks to contact you about a listing, ride or business of yours, and to the driver of a ride that you join. A listing that you delete is shown to nobody, and is erased with your account.',
    ],
    [
      'Location',
      'Beaches are sorted by distance on your phone. To sort businesses, find your area or verify a report, your position is sent to our server, used once, and neither stored nor logged. A report keeps only its distance from the beach, to 100 metres, and others see only whether it was verified. A ride keeps the area that you chose.',
    ],
    [
      'Photos',
      'Photos are resized, and their metadata, including where they were taken, is removed. An upload that is not in use is erased after a day.',
    ],
    [
      'Security records',
      'To stop abuse we count tries by network address and by email or number. The counters hold only keyed hashes, and lapse within a day. Our logs hold the kind of each request, its result and its duration.',
    ],
    [
      'Other companies',
      'We sell no data. Maps are drawn by Apple or Google, which see the area that you look at. Codes and notices pass through the services that deliver them. Chats take place in WhatsApp, under its terms.',
    ],
    [
      'Deleting your account',
      'Deleting your account, in the app or on this site, erases all of the above at once. Beach reports stay, without your name, comment or photo, and so do flags, without who made them or why. A backup holds older data until it is replaced. Write to us to see or correct what we hold.',
    ],
  ],
  support: [
    [
      'I forgot my password',
      'Choose “Forgot password” on the sign-in screen to get a one-time code. If you signed up with a phone number, add an email in your profile so that a code can always reach you.',
    ],
    [
      'Something should not be here',
      'Use the menu on any listing, ride, report, promotion or business to flag it or to block its author.',
    ],
    [
      'My content was hidden, or my account suspended',
      'Write to us with the email or number of your account, and a moderator will look again.',
    ],
  ],
};
