import helmet from 'helmet';

/** The headers that matter for JSON and CSV. Pages and files get the full set. */
export const apiSecurityHeaders = [
  helmet.strictTransportSecurity(),
  helmet.xContentTypeOptions(),
  helmet.xFrameOptions({action: 'deny'}),
];

export const setPageSecurityHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      baseUri: ["'none'"],
      objectSrc: ["'none'"],
      formAction: ["'none'"],
      frameAncestors: ["'none'"],
    },
  },
});

/** The web app keeps its tokens in browser storage, so only its own scripts may run. */
export const webAppSecurityHeaders = [
  helmet.contentSecurityPolicy({
    directives: {
      // react-native-web and Reanimated create style elements at run time.
      styleSrc: ["'self'", "'unsafe-inline'"],
      fontSrc: ["'self'"],
      imgSrc: ["'self'", 'data:', 'blob:'],
      workerSrc: ['blob:'],
      connectSrc: [
        "'self'",
        'https://*.mapbox.com',
        'https://notify.bugsnag.com',
      ],
      frameAncestors: ["'none'"],
      upgradeInsecureRequests: null,
    },
  }),
  // A URL-restricted Mapbox token needs the origin in the Referer header.
  helmet.referrerPolicy({policy: 'strict-origin'}),
];
