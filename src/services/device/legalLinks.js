/** The addresses of the publisher's own documents, where the build was given them. */
export const legalLinks = {
  terms: process.env.EXPO_PUBLIC_TERMS_URL,
  privacy: process.env.EXPO_PUBLIC_PRIVACY_URL,
};
