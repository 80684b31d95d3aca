export const NOTICE_TEXT = {
  title: "Welcome to Giraffe Up",
  summary:
    "A nudge to raise your phone when you've held it low for a while, whichever app you're in.",
  acknowledge: "Got it",
};

export const PRECAUTIONS = [
  {
    icon: "sprout-outline",
    text: "Giraffe Up helps you form a habit. It is not a medical device.",
  },
  { icon: "stethoscope", text: "If you have pain or numbness, see a doctor." },
  {
    icon: "train-car",
    text: "Tilt readings can be wrong, and false warnings are more likely in a moving vehicle.",
  },
];

export const ABOUT_TEXT = {
  precautionsTitle: "Precautions",
  privacyTitle: "Your privacy",
  privacyBody:
    "There is no account and no server. Your records stay on this phone, for 90 days. Giraffe Up has no access to your location, contacts, camera, microphone or files.",
  formatVersion: (version: string): string => `Version ${version}`,
};
