title: {fr: Couscous algérois sauce blanche, en: Algiers white couscous}
aliases: [taam, kesksou, couscous marqa beida, كسكس, كسكسي بالمرقة البيضاء, طعام]
summary:
  fr: Le couscous du vendredi à Alger, au bouillon clair parfumé à la cannelle, sans tomate ni piment.
  en: Friday couscous in Algiers, with a pale cinnamon-scented broth and neither tomato nor chilli.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 120
festive: true
frequency: everyday
occasions: [friday, ceremony]
keeps: 3
freezes: true
goes_with: [ma-lben]
advance:
  hours: 12
  fr: Laissez gonfler les pois chiches dans un grand bol d’eau froide.
  en: Leave the chickpeas to swell in a large bowl of cold water.
art: {vessel: clay, plating: crown, base: couscous, toppings: [meat, courgette, potato white, chickpeas]}
ingredients:
  - 900 g lamb | en morceaux | in pieces
  - 500 g couscous | fin | fine
  - 120 g chickpeas
  - 2 onion | râpés | grated
  - 4 turnip | en quartiers | quartered
  - 3 courgette | en tronçons | in lengths
  - 2 tbsp smen
  - 1 tsp cinnamon
  - 1 tsp black_pepper
  - 2 l water
  - salt
steps:
  - fr: Dans le bas du couscoussier, faites suer l’agneau 10 min à feu doux avec les oignons, la moitié du smen, la cannelle, le poivre et du sel, sans colorer.
    en: In the base of a couscous steamer, sweat the lamb over low heat for 10 min with the onions, half the smen, the cinnamon, pepper and salt, without browning.
  - fr: Ajoutez les pois chiches égouttés et l’eau. Faites bouillir fort 10 min, puis laissez mijoter 50 min.
    en: Add the drained chickpeas and the water. Boil hard for 10 min, then simmer for 50 min.
  - fr: Pendant ce temps, rincez le couscous, laissez-le gonfler 10 min, égrenez-le et passez-le 15 min à la vapeur du bouillon.
    en: Meanwhile, rinse the couscous, let it swell for 10 min, rub out the lumps and steam it over the broth for 15 min.
  - fr: Étalez la graine, aspergez-la d’eau salée tant qu’elle en boit et séparez-la entre vos paumes.
    en: Spread out the grains, sprinkle with as much salted water as they will absorb and separate them between your palms.
  - fr: Plongez navets et courgettes dans la marmite, remettez le couscous au-dessus et cuisez 25 min.
    en: Drop the turnips and courgettes into the pot, set the couscous back on top and cook for 25 min.
  - fr: Enrobez la graine du reste de smen, arrosez de bouillon et couronnez de viande et de légumes.
    en: Coat the grains with the remaining smen, moisten with broth and crown with the meat and vegetables.
