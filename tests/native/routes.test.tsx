import { readdirSync } from 'node:fs';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { format } from 'node:util';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { setItemAsync } from 'expo-secure-store';
import { PhoneApp } from '../../index';

const { url, paths, login } = JSON.parse(process.env.BACKEND);

// The phone's own fetch and WebSocket are native. These lead to the test's server instead.
global.fetch = (address, { method, headers, body }) =>
  new Promise((resolve, reject) => {
    request(
      address.replace('https://api.yalla-yam.example', url),
      { method, headers },
      (response) =>
        resolve({
          status: response.statusCode,
          ok: response.statusCode < 300,
          json: async () => JSON.parse(await text(response)),
        }),
    )
      .on('error', reject)
      .end(body);
  });
global.WebSocket = jest.fn(() => ({ addEventListener() {}, close() {} }));

/** Something that each screen shows only once it has loaded. */
const SHOWS = {
  signIn: 'שכחתי את הסיסמה',
  inbox: /גלים בדרך/,
  beach: /סטים יפים ליד השובר/,
  newReport: /והדיווח יאומת/,
  ridesTo: /מרמת גן/,
  newAlert: /התאמה/,
  editAlert: /יש התאמה בתחזית/,
  listing: 'סימון כנמכר',
  newListing: /למסירה בחינם/,
  editListing: 'Haifa',
  ride: /דקות נסיעה/,
  newRide: 'שעון ישראל',
  editRide: 'Ramat Gan',
  business: 'שיעור ניסיון בחצי מחיר',
  myBusiness: 'מפורסם',
  editBusiness: /מצאנו: חוף הילטון/,
  previewBusiness: 'ניווט',
  newPromotion: 'תאריך סיום',
  editPromotion: 'תאריך סיום',
  myAlerts: 'פעילה',
  myListings: 'Shortboard',
  myReports: /המיקום לא אומת/,
  myRides: 'הצעת',
  favourites: 'עוד אין מועדפים',
  editProfile: 'מצלמה',
  email: /האימייל שלך מאומת/,
  password: 'הסיסמה הנוכחית',
  settings: 'התראות באימייל',
  blocked: 'ביטול החסימה',
  about: /OpenStreetMap/,
  deleteAccount: /יימחקו הפרופיל/,
  moderation: 'דחיית התלונה',
};
const TABS = {
  'לוח ציוד': /במצב מעולה/,
  טרמפים: 'חוף פלמחים',
  עסקים: 'סאפ על הבוקר',
  פרופיל: 'אורי ים',
  תחזית: 'לפי מרחק',
};

const errors = [];
// Answers from a real server arrive outside act(), which React would report each time.
console.error = (...parts) => String(parts[0]).includes('act(') || errors.push(format(...parts));

const shown = (words) =>
  waitFor(
    () => {
      const texts = screen.queryAllByText(/./).map(({ children }) => children.join(''));
      expect(errors).toEqual([]);
      expect(texts.join(' | ')).toMatch(words);
    },
    // The first visit to a screen waits for Babel to compile it.
    { timeout: 90_000 },
  );

it('has a line here for every route', () => {
  const routes = readdirSync('app', { recursive: true }).filter(
    (file) => /\.tsx$/.test(file) && !file.includes('_layout'),
  );
  expect(routes).toHaveLength(Object.keys({ ...SHOWS, ...TABS, welcome: 1, notFound: 1 }).length);
});

it('renders every route through the phone entry, with the real server’s data and no error', async () => {
  render(<PhoneApp />);
  await shown('כניסה בלי חשבון');
  fireEvent.press(screen.getByText('כניסה בלי חשבון'));
  await shown('הילטון');
  screen.unmount();

  await setItemAsync('login.v1', JSON.stringify(login));
  render(<PhoneApp />);
  for (const [name, words] of Object.entries(TABS)) {
    fireEvent.press(await screen.findByRole('tab', { name }, { timeout: 20_000 }));
    await shown(words);
  }
  for (const [name, words] of Object.entries({ ...SHOWS, notFound: 'אין כאן כלום' })) {
    act(() => router.push(paths[name] ?? '/no/such/screen'));
    await shown(words);
    fireEvent.press(screen.getByRole('button', { name: 'חזרה' }));
    await shown(TABS.תחזית);
  }

  expect(WebSocket).toHaveBeenCalledWith('wss://api.yalla-yam.example/ws');
});
