title: {fr: Sadza nenyama, en: Sadza nenyama}
aliases: [sadza, isitshwala, highfield stew, haifiridzi]
summary:
  fr: Bœuf rissolé et chou mêlés dans la même marmite, avec la pâte de maïs sans laquelle on n’a pas mangé.
  en: Browned beef and greens mixed in one pot, with the maize meal without which you have not eaten.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 115
frequency: everyday
keeps: 3
freezes: true
starch: {side: zw-sadza, dish: {fr: Bœuf aux feuilles, en: Beef with greens}, alternatives: [tz-wali-mweupe, zw-sadza-rezviyo]}
art: {vessel: clay, plating: beside, base: ball, sauce: leafy dark_green orange, toppings: [meat, tomato]}
ingredients:
  - 750 g beef_on_bone | en morceaux | in pieces
  - 2 tbsp vegetable_oil
  - 1 onion | haché | chopped
  - 3 tomato | hachées | chopped
  - 300 g kale | ciselé | shredded
  - 340 g maize_flour for_starch
  - 1.2 l water for_starch | pour le sadza | for the sadza
  - salt
steps:
  - fr: Faites bouillir le bœuf salé, à peine couvert d’eau, 1 h 15, jusqu’à ce qu’il soit tendre et la marmite sèche.
    en: Boil the salted beef, barely covered with water, for 1 h 15, until it is tender and the pot is dry.
  - fr: Brunissez la viande dans l’huile, ajoutez l’oignon et les tomates, et cuisez 12 min.
    en: Brown the meat in the oil, add the onion and tomatoes, and cook for 12 min.
  - fr: Pendant ce temps, délayez le tiers de la farine de maïs dans un peu de l’eau, ajoutez le reste d’eau bouillante et laissez cette bouillie frémir 15 min à couvert.
    en: Meanwhile, mix a third of the maize flour with a little of the water, add the rest of the water, boiling, and let this porridge splutter under a lid for 15 min.
    for_starch: true
  - fr: Battez le reste de la farine dans la bouillie, peu à peu, jusqu’à obtenir un sadza lisse et ferme, et laissez cuire à couvert 5 min.
    en: Beat the remaining flour into the porridge bit by bit, to a smooth, firm sadza, and cook, covered, for 5 min.
    for_starch: true
  - fr: Faites tomber le chou kale 4 min dans la viande.
    en: Wilt the kale in the meat for 4 min.
