export const ABOUT_SECTIONS = [
  {
    title: 'Privacy',
    paragraphs: [
      'Rosa Aurea has no account, no ads and no server. It never uses the internet, and what you pray stays on this phone.',
      'Your journey is left out of cloud backups and phone transfers too, so a new phone starts a new journey.',
    ],
  },
  {
    title: 'Scripture',
    paragraphs: [
      'Scripture is quoted from the Douay-Rheims Bible (Challoner revision), which is in the public domain.',
      'It numbers most psalms differently from modern Bibles. In “Psalm 22 (23)”, the first number is the Douay’s and the second is the modern one. A few verse numbers differ as well.',
    ],
  },
  {
    title: 'Prayers',
    paragraphs: [
      'The prayers are given in their traditional wording. They include translations by Edward Caswall, Cecil Frances Alexander, Henry Wadsworth Longfellow and Elder Mullan, and texts from The Raccolta and F. X. Lasance.',
      'The meditations and the guide were written for this app.',
    ],
  },
  {
    title: 'Fonts and emblems',
    paragraphs: [
      'Cormorant Garamond, EB Garamond and Inter are by their project authors, under the SIL Open Font License 1.1.',
      'The emblems in the rose windows are icons made by Lorc and Delapouite, from game-icons.net, under CC BY 3.0 (creativecommons.org/licenses/by/3.0). They are recolored here.',
      'The other icons are Ionicons, by Ionic, under the MIT License.',
    ],
  },
];
