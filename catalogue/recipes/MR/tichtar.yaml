title: {fr: Riz au tichtar, en: Rice with tichtar}
aliases: [tishtar]
summary:
  fr: Riz à la viande séchée au soleil, la provision des caravanes, cuisiné en brousse et en voyage.
  en: Rice with sun-dried meat, the caravan provision, cooked in the bush and on journeys.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: sometimes
keeps: 1
goes_with: [mr-zrig]
art: {vessel: pot, plating: crown, base: rice tan, toppings: [meat dark_brown, onion caramel]}
ingredients:
  - 160 g dried_beef | nature, à défaut de tichtar de chameau | unspiced, standing in for camel tichtar
  - 1 onion | émincé | sliced
  - 2 tbsp ghee
  - 1.1 l water
  - 340 g rice
  - salt
steps:
  - fr: Brisez le bœuf séché au pilon en éclats fibreux et rincez-les.
    en: Break the dried beef into fibrous shards with a pestle and rinse them.
  - fr: Faites-les revenir 4 min avec l’oignon dans le ghee, ajoutez l’eau et laissez-les se réhydrater 28 min à petits bouillons.
    en: Fry them with the onion in the ghee for 4 min, add the water and let them plump up at a low bubble for 28 min.
  - fr: Goûtez le bouillon et salez au besoin. Versez le riz et cuisez-le 20 min à couvert, à feu doux.
    en: Taste the broth and add salt if needed. Add the rice and cook, covered, on low heat for 20 min.
