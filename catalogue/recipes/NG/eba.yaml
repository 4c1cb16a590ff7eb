title: {fr: Eba, en: Eba}
aliases: [garri swallow, teba]
summary:
  fr: Gari ébouillanté et tourné en boule ferme, la plus rapide des pâtes qui accompagnent les sauces nigérianes.
  en: Scalded gari turned into a firm ball, the quickest swallow for any Nigerian soup.
type: side
servings: 4
minutes: 10
frequency: everyday
keeps: 0
art: {vessel: clay, plating: beside, base: ball yellow}
ingredients:
  - 360 g gari | blanc ou jaune | white or yellow
  - 800 ml water
steps:
  - fr: Faites bouillir l’eau et versez-la dans un saladier qui résiste à la chaleur.
    en: Boil the water and pour it into a heatproof bowl.
  - fr: Répandez-y le gari jusqu’à ce qu’il affleure partout, couvrez et laissez gonfler 2 min.
    en: Scatter in the gari until it reaches the surface all over, cover and leave to swell for 2 min.
  - fr: Retournez et pressez la masse 2 min à la spatule de bois, pour ne laisser aucun grain sec, puis formez une boule par personne.
    en: Turn and press it with a wooden spatula for 2 min, leaving no dry grains, then shape a ball for each person.
