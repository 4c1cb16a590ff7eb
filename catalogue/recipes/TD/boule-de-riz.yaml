title: {fr: Boule de riz, en: Rice boule}
summary:
  fr: Une boule blanche et fine de farine de riz, appréciée en ville et pour les invités.
  en: A fine white ball of rice flour, liked in town and for guests.
type: side
servings: 4
minutes: 25
frequency: everyday
keeps: 1
art: {vessel: clay, plating: beside, base: ball white}
ingredients:
  - 320 g rice_flour
  - 1 l water
steps:
  - fr: Mélangez la moitié de la farine de riz à l’eau froide et chauffez en remuant jusqu’aux premières bulles.
    en: Mix half the rice flour with the cold water and heat, stirring, until the first bubbles.
  - fr: Incorporez l’autre moitié et travaillez 15 min à feu doux en raclant le fond, qui attache vite.
    en: Fold in the other half and work it for 15 min on low, scraping the bottom, which catches quickly.
  - fr: Tassez dans un grand bol humide, attendez 2 min et démoulez.
    en: Pack into a large damp bowl, wait 2 min and unmould.
