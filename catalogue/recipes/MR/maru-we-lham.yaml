title: {fr: Marou we lham, en: Maru we lham}
aliases: [maru we-llham, marolaym, riz à la viande mauritanien]
summary:
  fr: Le riz à la viande des Maures, peu épicé et arrosé de beurre clarifié, servi presque chaque midi.
  en: The Moors’ rice with meat, barely spiced and moistened with clarified butter, served nearly every midday.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 105
frequency: everyday
keeps: 1
goes_with: [mr-zrig, sn-ataya]
art: {vessel: enamel, plating: crown, base: rice beige, toppings: [meat, carrot]}
ingredients:
  - 700 g goat | avec os, en morceaux | on the bone, in pieces
  - 2 onion | hachés | chopped
  - 3 tbsp ghee
  - 0.5 tsp black_pepper
  - 2 carrot | en dés | diced
  - 360 g rice
  - salt
steps:
  - fr: Faites revenir la chèvre et les oignons 10 min dans un tiers du ghee, sans trop les colorer.
    en: Fry the goat and onions in a third of the ghee for 10 min, without much colour.
  - fr: Salez, poivrez, couvrez d’eau de trois doigts et laissez cuire 1 h à couvert.
    en: Add salt and the pepper, cover with water by three fingers and cook under a lid for 1 h.
  - fr: Vérifiez qu’il reste deux fois le volume du riz en bouillon. Ajoutez le riz et les carottes et laissez cuire 22 min à couvert, à feu doux.
    en: Check that twice the rice’s volume of broth remains. Add the rice and carrots and cook, covered, on low heat for 22 min.
  - fr: "Arrosez du reste de ghee : le riz doit pouvoir se rouler en boulettes dans la main."
    en: Pour on the remaining ghee; the rice should roll into balls in the hand.
