title: {fr: Chitoumou, en: Chitoumou}
aliases: [chenilles de karité]
summary:
  fr: Chenilles de karité sautées à l’oignon et glissées dans du pain, la gourmandise d’hivernage de Bobo-Dioulasso.
  en: Shea caterpillars fried with onion and tucked into bread, the rainy-season delicacy of Bobo-Dioulasso.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 65
frequency: regional
keeps: 1
starch: {side: sn-pain, dish: {fr: Chitoumou, en: Chitoumou}, alternatives: [bf-to-de-mais, ci-riz-blanc]}
art: {vessel: enamel, plating: beside, base: baguette, sauce: onion rust, toppings: [meat black, tomato]}
ingredients:
  - 180 g dried_caterpillars
  - 2 onion | émincés | sliced
  - 2 tomato | en dés | diced
  - 1 green_chilli optional | haché | chopped
  - 3 tbsp vegetable_oil
  - 320 g baguette for_starch
  - salt
steps:
  - fr: Réhydratez les chenilles 25 min dans de l’eau chaude et lavez-les jusqu’à ce que l’eau soit nette.
    en: Soak the caterpillars in hot water for 25 min and wash until the water runs clean.
  - fr: Faites-les bouillir 15 min à l’eau salée et égouttez-les bien.
    en: Boil them in salted water for 15 min and drain thoroughly.
  - fr: Rissolez-les 8 min dans l’huile, jusqu’à ce qu’elles croustillent, puis encore 6 min avec les oignons, les tomates et le piment.
    en: Fry in the oil for 8 min, until crisp, then add the onions, tomatoes and chilli for 6 min.
  - fr: Garnissez-en la baguette ouverte.
    en: Pile into the opened baguette.
    for_starch: true
