title: {fr: Sosaties, en: Sosaties}
summary:
  fr: Brochettes d’agneau et d’abricots marinées au curry aigre-doux, grillées avec du maïs aux braais de fête.
  en: Lamb and apricot skewers in a sweet-sour curry marinade, grilled with mealies at festive braais.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
festive: true
frequency: sometimes
keeps: 2
advance:
  hours: 24
  fr: Mélangez le curry, la confiture, le vinaigre, le laurier et l’eau. Faites-y mariner au frais l’agneau, les oignons en pétales et les abricots secs.
  en: Mix the curry powder, jam, vinegar, bay leaves and water. Marinate the lamb, onion petals and dried apricots in it in the fridge.
art: {vessel: board, plating: pile, toppings: [skewer gold, corn, potato]}
ingredients:
  - 650 g boneless_lamb | en cubes | cubed
  - 16 dried_apricots
  - 2 onion
  - 1.5 tbsp curry_powder
  - 3 tbsp apricot_jam
  - 80 ml vinegar
  - 4 bay_leaf
  - 120 ml water
  - 700 g potato
  - 2 corn_cob
  - salt
steps:
  - fr: Enveloppez les pommes de terre d’aluminium et enfouissez-les 40 min dans les braises.
    en: Wrap the potatoes in foil and bury them in the coals for 40 min.
  - fr: Pendant ce temps, enfilez en alternance agneau, abricots et oignons et salez. Faites bouillir la marinade 5 min pour en faire une sauce.
    en: Meanwhile, thread lamb, apricots and onions by turns and season. Boil the marinade for 5 min to make a sauce.
  - fr: Pendant ce temps, grillez les brochettes et les épis de maïs 14 min à chaleur moyenne, en tournant souvent, car elles caramélisent vite.
    en: Meanwhile, grill the skewers and corn cobs over medium heat for 14 min, turning often, as they caramelise fast.
  - fr: Nappez les sosaties de sauce et servez avec les pommes de terre fendues et le maïs.
    en: Spoon the sauce over the sosaties and serve with the split potatoes and the corn.
