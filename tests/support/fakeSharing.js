// Like expo-sharing on Android, it rejects a share while the sheet of another is open.

export const sheet = { staysOpen: false, isOpen: false };

export const shareAsync = jest.fn(async () => {
  if (sheet.isOpen) throw new Error('Another share request is being processed now.');
  sheet.isOpen = true;
  await new Promise((resolve) => {
    sheet.close = resolve;
    if (!sheet.staysOpen) resolve();
  });
  sheet.isOpen = false;
});
