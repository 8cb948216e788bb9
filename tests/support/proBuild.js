// The settings of a build that sells Pro. Import it before the app.
Object.assign(process.env, {
  EXPO_PUBLIC_REVENUECAT_KEY: 'appl_example',
  EXPO_PUBLIC_TERMS_URL: 'https://example.com/terms',
  EXPO_PUBLIC_PRIVACY_URL: 'https://example.com/privacy',
});
