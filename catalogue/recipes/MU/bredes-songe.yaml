title: {fr: Brèdes songe, en: Brèdes songe}
aliases: [bred sonz]
summary:
  fr: Feuilles de taro fondues en purée au tamarin, mangées à midi avec du riz.
  en: Taro leaves melted to a purée with tamarind, eaten with rice at midday.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
frequency: everyday
keeps: 2
freezes: true
goes_with: [mu-achard-legumes]
starch: {side: mu-riz-blanc, dish: {fr: Brèdes songe, en: Brèdes songe}, alternatives: [mu-farata-nature]}
art: {vessel: calabash, plating: beside, base: rice, sauce: leafy khaki, toppings: [chilli]}
ingredients:
  - 700 g taro_leaves | avec les tiges | with stalks
  - 1 onion | haché | chopped
  - 4 clove garlic | écrasées | crushed
  - 2 dried_chilli optional
  - 2 tomato | hachées | chopped
  - 25 g tamarind | sans graines | seedless
  - 3 tbsp vegetable_oil
  - 400 ml water
  - 300 g rice for_starch
  - salt
steps:
  - fr: Avec des gants, effilez les tiges et hachez les feuilles de taro. Ne les goûtez jamais crues.
    en: Wearing gloves, string the stalks and chop the taro leaves. Never taste them raw.
  - fr: Faites revenir l’oignon, l’ail et les piments 3 min dans l’huile. Ajoutez les feuilles, les tomates et l’eau et cuisez 45 min à couvert.
    en: Fry the onion, garlic and chillies in the oil for 3 min. Add the leaves, tomatoes and water and cook, covered, for 45 min.
  - fr: Pendant ce temps, laissez le riz boire le double de son volume d’eau salée, 17 min à petit feu.
    en: Meanwhile, let the rice absorb double its volume of salted water for 17 min on a low flame.
    for_starch: true
  - fr: Ajoutez le tamarin et du sel aux brèdes et écrasez-les 10 min sur le feu ; prolongez si elles piquent la langue.
    en: Add the tamarind and salt to the greens and mash over the heat for 10 min; cook longer if they prickle the tongue.
