title: {fr: Rôti de porc créole, en: Creole pot-roast pork}
aliases: [roti pork]
summary:
  fr: Porc piqué d’ail et de gingembre, rôti en cocotte avec cannelle et girofle pour les repas de fête.
  en: Pork studded with garlic and ginger and pot-roasted with cinnamon and cloves for feast-day meals.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 105
festive: true
frequency: sometimes
occasions: [christmas, ceremony]
keeps: 3
freezes: true
goes_with: [sc-satini-papay]
starch: {side: tz-wali-mweupe, dish: {fr: Rôti de porc créole, en: Creole pot-roast pork}, alternatives: [st-fruta-pao-cozida]}
art: {vessel: clay, plating: beside, base: rice, sauce: onion dark_brown, toppings: [chop, cinnamon]}
ingredients:
  - 800 g pork | échine, en un morceau | shoulder, in one piece
  - 5 clove garlic
  - 20 g ginger
  - 1 tsp salt
  - 0.5 tsp black_pepper
  - 1 tbsp vegetable_oil
  - 2 onion | émincés | sliced
  - 4 sprig thyme
  - 1 cinnamon_stick
  - 3 cloves
  - 300 ml water
  - 300 g rice for_starch
  - salt for_starch | pour le riz | for the rice
steps:
  - fr: Pilez l’ail et le gingembre avec le sel et le poivre. Percez le porc à la pointe du couteau et poussez cette pâte dans les trous.
    en: Pound the garlic and ginger with the salt and pepper. Pierce the pork with a knife tip and push this paste into the holes.
  - fr: Colorez-le 10 min dans l’huile, en cocotte. Entourez-le des oignons, du thym, de la cannelle et des clous de girofle.
    en: Brown it in the oil for 10 min in a heavy pot. Surround it with the onions, thyme, cinnamon and cloves.
  - fr: Ajoutez l’eau, couvrez et cuisez 1 h 15 à feu doux en le retournant parfois, jusqu’à ce qu’il soit tendre à cœur.
    en: Add the water, cover and cook gently for 1 h 15, turning it now and then, until tender right through.
  - fr: Pendant ce temps, vers la fin, cuisez le riz 17 min à couvert dans deux fois son volume d’eau salée.
    en: Meanwhile, near the end, cook the rice, covered, for 17 min in twice its volume of salted water.
    for_starch: true
  - fr: Faites réduire le jus 8 min à découvert, tranchez la viande et nappez-la.
    en: Reduce the juices for 8 min uncovered, slice the meat and spoon them over.
  - fr: Servez avec le riz.
    en: Serve with the rice.
    for_starch: true
