title: {fr: Agidi, en: Agidi}
aliases: [eko, white agidi, kafa]
summary:
  fr: Bouillie de maïs fermenté prise en gelée, mangée froide avec la pepper soup, l’akara ou le moi moi.
  en: Fermented corn pap set to a jelly, eaten cool with pepper soup, akara or moi moi.
type: side
servings: 4
minutes: 80
frequency: sometimes
keeps: 3
art: {vessel: leaf, plating: beside, base: ball white}
ingredients:
  - 400 g fermented_maize_starch
  - 1.1 l water
steps:
  - fr: Émiettez l’amidon de maïs fermenté dans l’eau froide et passez le liquide au-dessus d’une casserole.
    en: Crumble the fermented maize starch into the cold water and strain the liquid into a saucepan.
  - fr: Cuisez 15 min à feu modéré sans lâcher la cuillère, jusqu’à ce que la bouillie tombe par paquets.
    en: Cook over moderate heat for 15 min without putting the spoon down, until it falls in dollops.
  - fr: Coulez dans des ramequins mouillés, laissez figer 1 h et retournez-les sur les assiettes.
    en: Pour into wet ramekins, leave to set for 1 h and invert them onto the plates.
