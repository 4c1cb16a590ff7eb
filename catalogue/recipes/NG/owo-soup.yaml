title: {fr: Sauce owo, en: Owo soup}
aliases: [oghwo, owho soup]
summary:
  fr: Sauce jaune et veloutée au poisson fumé, servie avec de l’igname et du plantain aux mariages urhobos.
  en: A velvety yellow smoked fish soup served with yam and plantain at Urhobo weddings.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: regional
occasions: [ceremony]
keeps: 2
starch: {side: ng-boiled-yam, dish: {fr: Sauce owo, en: Owo soup}, alternatives: [ng-starch, ng-eba, cm-plantains-bouillis, ng-poundo, ng-pounded-yam]}
art: {vessel: clay, plating: beside, base: tubers cream, sauce: creamy gold, toppings: [smoked_fish]}
ingredients:
  - 300 g smoked_fish | sans arêtes | boned
  - 50 g gari | moulu fin | finely ground
  - 6 tbsp palm_oil
  - 0.25 tsp potash
  - 2 tbsp ground_crayfish
  - 1 tsp chilli_powder optional
  - 750 ml water | pour la sauce | for the soup
  - 700 g yam for_starch
  - 2 green_plantain for_starch
  - salt
steps:
  - fr: Faites un bouillon en cuisant 12 min dans l’eau mesurée le poisson fumé, la poudre de crevettes, le piment et du sel.
    en: Make a broth by cooking the smoked fish, ground crayfish, chilli powder and salt in the measured water for 12 min.
  - fr: Pendant ce temps, pelez l’igname et les plantains, coupez-les en gros morceaux et mettez-les à bouillir 25 min à l’eau salée. Égouttez-les ; on les trempe dans la sauce.
    en: Meanwhile, peel the yam and plantains, cut them into large pieces and put them on to boil in salted water for 25 min. Drain them, for dipping in the soup.
    for_starch: true
  - fr: Sortez le poisson, versez le gari en pluie et remuez 6 min, jusqu’à obtenir une consistance de bouillie claire.
    en: Lift out the fish, sprinkle in the gari and stir for 6 min, to the thickness of thin porridge.
  - fr: À feu très doux, ajoutez l’huile de palme et la potasse dissoute dans un peu d’eau. Tournez 3 min, jusqu’à ce que le rouge vire au jaune.
    en: Over very low heat, add the palm oil and the potash dissolved in a little water. Stir for 3 min, until the red turns yellow.
  - fr: Remettez le poisson dans la sauce et servez chaud.
    en: Return the fish to the soup and serve hot.
