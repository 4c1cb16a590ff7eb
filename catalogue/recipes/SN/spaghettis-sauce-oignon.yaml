title: {fr: Spaghettis sauce oignon, en: Spaghetti with onion sauce}
summary:
  fr: Des pâtes tournées dans les oignons moutardés, avec un œuf dur à la place de la viande, pour un soir de semaine.
  en: Pasta turned in mustard onions, with a boiled egg in place of meat, for a weekday evening.
type: main
meals: [dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 2
goes_with: [sn-sauce-kaani]
art: {vessel: enamel, plating: crown, base: noodles gold, toppings: [egg, onion caramel]}
ingredients:
  - 320 g spaghetti
  - 4 onion | en dés | diced
  - 2 clove garlic | pilé | pounded
  - 1 tbsp mustard
  - 1 tbsp vinegar
  - 0.5 tsp black_pepper
  - 2.5 tbsp vegetable_oil
  - 4 egg
  - salt
steps:
  - fr: Mélangez les oignons avec l’ail, la moutarde, le vinaigre, le poivre et du sel. Cuisez-les 18 min dans l’huile à feu moyen, en ajoutant un trait d’eau dès qu’ils accrochent.
    en: Mix the onions with the garlic, mustard, vinegar, pepper and salt. Cook them in the oil over medium heat for 18 min, adding a dash of water whenever they catch.
  - fr: Pendant ce temps, faites durcir les œufs 10 min et, dans une autre casserole, cuisez les spaghettis cassés en deux 9 min à l’eau salée.
    en: Meanwhile, hard-boil the eggs for 10 min and, in another pan, cook the spaghetti, snapped in half, in salted water for 9 min.
  - fr: Égouttez les pâtes, remuez-les 1 min dans les oignons et posez dessus les œufs écalés et fendus.
    en: Drain the pasta, toss it in the onions for 1 min and top with the eggs, shelled and halved.
