title: {fr: Calamars en sauce rouge, en: Squid in red sauce}
aliases: [chtitha calamar, شطيطحة كلمار]
summary:
  fr: Anneaux de calamar mijotés à l’ail et au laurier, servis sur du riz dans les villes de la côte.
  en: Squid rings stewed with garlic and bay, served on rice in coastal towns.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: rare
keeps: 1
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Calamars en sauce rouge, en: Squid in red sauce}, alternatives: [dz-baguette, ma-pain-rond]}
art: {vessel: clay, plating: beside, base: rice, sauce: smooth red, toppings: [onion white], finish: herbs}
ingredients:
  - 700 g squid | nettoyés, en anneaux | cleaned, in rings
  - 5 clove garlic | hachées | chopped
  - 1 tin tinned_tomatoes
  - 2 tsp paprika
  - 1 tsp cumin
  - 2 bay_leaf
  - 2 tbsp olive_oil
  - 200 ml water
  - 280 g rice for_starch
  - salt
steps:
  - fr: Faites rendre leur eau aux calamars 5 min dans une cocotte à feu vif, puis ajoutez l’huile et l’ail.
    en: Drive the water out of the squid in a pot over high heat for 5 min, then add the oil and garlic.
  - fr: Ajoutez tomates, paprika, laurier, eau et sel. Laissez mijoter 40 min à couvert, jusqu’à ce que les anneaux ne soient plus élastiques.
    en: Add the tomatoes, paprika, bay leaves, water and salt. Simmer, covered, for 40 min, until the rings are no longer rubbery.
  - fr: Pendant ce temps, jetez le riz dans une grande eau salée pour 12 min et égouttez-le.
    en: Meanwhile, drop the rice into plenty of salted boiling water for 12 min and drain it.
    for_starch: true
  - fr: Relevez la sauce de cumin, retirez le laurier et servez bien chaud.
    en: Season the sauce with the cumin, remove the bay leaves and serve very hot.
